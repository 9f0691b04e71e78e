import { randomUUID } from "node:crypto";
import { getFirestore } from "firebase-admin/firestore";

/**
 * What the app and the server need of a PushSender. Call it in a Jest
 * `describe`. `setUp` runs before each test and returns:
 *
 * - `app`: the device's half, with permission granted.
 * - `firebaseApp`: an Admin SDK app for the emulators. It is not the default app.
 * - `createServer(firebaseApp)`: returns the server's half, `{ send }`.
 * - `tapNext()`: waits for the next push to show on the device, taps it, and returns its title.
 */
export function pushSenderContract(setUp) {
  let kit;
  let server;
  let userId;
  let token;
  let openedPushes;
  let unsubscribe;

  const saveToken = (uid, pushToken) =>
    getFirestore(kit.firebaseApp).doc(`users/${uid}`).set({ pushToken });

  function subscribe() {
    unsubscribe = kit.app.onOpen((push) => openedPushes.push(push));
  }

  const sendPush = (uid, dealId) =>
    server.send(uid, "new_match", dealId, {
      notificationId: "notification-1",
      title: "Price drop",
    });

  async function sendAndTap(dealId) {
    await sendPush(userId, dealId);
    return kit.tapNext();
  }

  const listOpenedDealIds = () => openedPushes.map(({ dealId }) => dealId);

  beforeEach(async () => {
    kit = await setUp();
    server = kit.createServer(kit.firebaseApp);
    userId = randomUUID();
    token = await kit.app.register();
    await saveToken(userId, token);
    openedPushes = [];
    subscribe();
  });

  afterEach(() => unsubscribe());

  test("reports the permission", async () => {
    expect(await kit.app.getPermission()).toBe("granted");
  });

  test("a push shows its title", async () => {
    expect(await sendAndTap("deal-1")).toBe("Price drop");
  });

  test("a tapped push carries its kind and ids, and nothing else", async () => {
    await sendAndTap("deal-1");
    expect(openedPushes).toEqual([
      { kind: "new_match", dealId: "deal-1", notificationId: "notification-1" },
    ]);
  });

  test("a push may have no deal", async () => {
    await sendAndTap(null);
    expect(listOpenedDealIds()).toEqual([null]);
  });

  test("registering again keeps the token and doubles no push", async () => {
    expect(token).toMatch(/\S/);
    expect(await kit.app.register()).toBe(token);
    await sendAndTap("deal-1");
    await sendAndTap("deal-2");
    expect(listOpenedDealIds()).toEqual(["deal-1", "deal-2"]);
  });

  test.each([
    ["another device", "another-device"],
    ["no device", null],
  ])(
    "a push for a user with %s does not arrive here",
    async (_, otherToken) => {
      const otherUserId = randomUUID();
      await saveToken(otherUserId, otherToken);
      await sendPush(otherUserId, "other-deal");
      await sendAndTap("own-deal");
      expect(listOpenedDealIds()).toEqual(["own-deal"]);
    },
  );

  test("after unregister, the previous user's pushes do not arrive", async () => {
    const previousUserId = userId;
    await kit.app.unregister();
    userId = randomUUID();
    await saveToken(userId, await kit.app.register());

    await sendPush(previousUserId, "other-deal");
    await sendAndTap("own-deal");

    expect(listOpenedDealIds()).toEqual(["own-deal"]);
  });

  describe("a push tapped before any listener exists, as when it launches the app", () => {
    beforeEach(async () => {
      unsubscribe();
      await sendAndTap("deal-1");
    });

    test("does not reach a listener that has unsubscribed", () => {
      expect(openedPushes).toEqual([]);
    });

    test("reaches the first listener", () => {
      subscribe();
      expect(listOpenedDealIds()).toEqual(["deal-1"]);
    });

    test("does not reach a second listener", () => {
      subscribe();
      unsubscribe();
      subscribe();
      expect(listOpenedDealIds()).toEqual(["deal-1"]);
    });
  });

  test("a push that was reported does not reach a later listener", async () => {
    await sendAndTap("deal-1");
    unsubscribe();
    subscribe();
    expect(listOpenedDealIds()).toEqual(["deal-1"]);
  });
}
