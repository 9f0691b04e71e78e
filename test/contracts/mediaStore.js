import { randomUUID } from "node:crypto";

/**
 * What the app needs of a MediaStore. Call it in a Jest `describe`. `setUp`
 * runs before each test and returns:
 *
 * - `store`: the implementation.
 * - `firebaseApp`: an Admin SDK app for the emulators. It is not the default app.
 * - `createServer(firebaseApp)`: returns the server's half, `{ remove }`.
 * - `signInAs(role)`: makes a new user the store's user; returns their uid.
 * - `pick(text)`: the URI of a file on the device that holds `text`.
 * - `read(url)`: the text at a URL, with no credentials; rejects if there is none.
 * - `expireUrls()`, if the store's URLs expire: invalidates those issued so far.
 */
export function mediaStoreContract(setUp) {
  let kit;
  let owner;

  const newKey = (kind, ending) => `${kind}/${owner}/${randomUUID()}.${ending}`;
  const open = async (key) => kit.read(await kit.store.getUrl(key));

  async function put(key, text, onProgress = () => {}) {
    const mimeType = key.endsWith(".pdf") ? "application/pdf" : "image/jpeg";
    await kit.store.put(
      key,
      { uri: await kit.pick(text), mimeType },
      onProgress,
    );
  }

  beforeEach(async () => {
    kit = await setUp();
    owner = await kit.signInAs("wholesaler");
  });

  describe.each([
    ["photo", "jpg"],
    ["photo", "thumb.jpg"],
    ["paper", "pdf"],
    ["funds", "pdf"],
  ])("a %s key ending in %s", (kind, ending) => {
    let key;

    beforeEach(async () => {
      if (kind === "funds") owner = await kit.signInAs("buyer");
      key = newKey(kind, ending);
      await put(key, "first");
    });

    test("opens for its owner and for a reviewer", async () => {
      expect(await open(key)).toBe("first");
      await kit.signInAs("reviewer");
      expect(await open(key)).toBe("first");
    });

    test.each(["buyer", "wholesaler"])(
      "opens for another %s only if it is a photo",
      async (role) => {
        await kit.signInAs(role);
        const seen = await open(key).catch(() => "refused");
        expect(seen).toBe(kind === "photo" ? "first" : "refused");
      },
    );

    test("takes the same file again, and refuses a different one", async () => {
      await put(key, "first");
      await expect(put(key, "other")).rejects.toThrow();
      expect(await open(key)).toBe("first");
    });

    test("is gone once removed, and removing it again is harmless", async () => {
      await kit.store.remove(key);
      await kit.store.remove(key);
      await expect(open(key)).rejects.toThrow();
    });

    test("can't be written or removed by anyone else", async () => {
      const unused = newKey(kind, ending);
      await kit.signInAs("reviewer");
      await expect(put(unused, "other")).rejects.toThrow();
      await expect(open(unused)).rejects.toThrow();
      await expect(kit.store.remove(key)).rejects.toThrow();
      expect(await open(key)).toBe("first");
    });
  });

  test("progress rises to 1", async () => {
    const seen = [];
    await put(newKey("photo", "jpg"), "first", (part) => seen.push(part));
    expect(seen).toEqual([...seen].sort((a, b) => a - b));
    expect(seen[0]).toBeGreaterThanOrEqual(0);
    expect(seen.at(-1)).toBe(1);
  });

  test.each([
    ["wholesaler", "first"],
    ["buyer", "refused"],
  ])(
    "a %s who opens a reviewer's attachment gets %j",
    async (role, expected) => {
      owner = await kit.signInAs("reviewer");
      const key = newKey("attachment", "pdf");
      await put(key, "first");
      await kit.signInAs(role);
      expect(await open(key).catch(() => "refused")).toBe(expected);
    },
  );

  // The app caches a photo by its key, and calls getUrl again when a URL fails.
  test("getUrl gives a working URL after the earlier ones expired", async () => {
    const key = newKey("photo", "jpg");
    await put(key, "first");
    await kit.store.getUrl(key);
    await kit.expireUrls?.();
    expect(await open(key)).toBe("first");
  });

  test("the server's half removes any user's file, also a second time", async () => {
    const key = newKey("paper", "pdf");
    await put(key, "first");
    const server = kit.createServer(kit.firebaseApp);
    await server.remove(key);
    await server.remove(key);
    await expect(open(key)).rejects.toThrow();
  });
}
