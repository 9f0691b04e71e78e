import { randomUUID } from "node:crypto";
import jwt from "jsonwebtoken";
import { createTransport } from "nodemailer";
import { LOOPBACK, TEST_STACK } from "../../../dev/stacks.js";
import {
  latestMail,
  listFiles,
  putFile,
  urlOf,
} from "../../support/stack/index.js";
import { download, newSession, origin } from "../standInKit.js";

const LIMIT = 15 * 1024 * 1024;

let owner;

const newKey = (kind, ending = "pdf") =>
  `${kind}/${owner.uid}/${randomUUID()}.${ending}`;

const send = (session, method, path, body) =>
  fetch(`${origin}/${path}`, {
    method,
    body,
    headers: session ? { Authorization: `Bearer ${session.idToken}` } : {},
  });

const statusOf = async (...args) => (await send(...args)).status;

beforeAll(async () => {
  owner = await newSession("buyer");
});

describe("files", () => {
  test.each([
    ["no token", null],
    ["a malformed token", { idToken: "nonsense" }],
  ])(
    "a caller with %s can't write, remove or get a link",
    async (_, session) => {
      const key = newKey("funds");
      expect(await statusOf(session, "PUT", `files/${key}`, "a")).toBe(401);
      expect(await statusOf(session, "DELETE", `files/${key}`)).toBe(401);
      expect(await statusOf(session, "POST", `signatures/${key}`)).toBe(401);
    },
  );

  test.each(["paper", "funds"])(
    "a %s link opens one file, for five minutes",
    async (kind) => {
      const [key, other] = [newKey(kind), newKey(kind)];
      await Promise.all([putFile(key, "mine"), putFile(other, "other")]);
      const { signature } = await (
        await send(owner, "POST", `signatures/${key}`)
      ).json();

      expect(
        await download(`${origin}/files/${key}?signature=${signature}`),
      ).toBe("mine");
      expect(await statusOf(null, "GET", `files/${key}`)).toBe(403);
      expect(
        await statusOf(null, "GET", `files/${other}?signature=${signature}`),
      ).toBe(403);
      const { iat, exp } = jwt.decode(signature);
      expect(exp - iat).toBe(300);
    },
  );

  test("a photo's path can't lead to a private file", async () => {
    const key = newKey("funds", "jpg");
    await putFile(key, "statement");
    expect(await statusOf(null, "GET", `files/photo/..%2F${key}`)).toBe(400);
  });

  test.each([
    ["an unknown kind", "video", "jpg"],
    ["a type that a browser would run", "paper", "html"],
  ])("a key with %s is refused", async (_, kind, ending) => {
    expect(
      await statusOf(owner, "PUT", `files/${newKey(kind, ending)}`, "a"),
    ).toBe(400);
  });

  test.each([
    [0, 400],
    [LIMIT, 204],
    [LIMIT + 1, 413],
  ])("a file of %i bytes gets %i", async (size, status) => {
    const key = newKey("funds");
    expect(
      await statusOf(owner, "PUT", `files/${key}`, Buffer.alloc(size)),
    ).toBe(status);
    expect((await listFiles()).includes(key)).toBe(status === 204);
  });

  test("a web page can't use the server's own routes", async () => {
    const response = await fetch(`${origin}/server/files`, {
      headers: { Origin: urlOf("web") },
    });
    expect(response.status).toBe(403);
  });
});

test("the mailbox keeps mail by address and shows it as text", async () => {
  const to = `${randomUUID()}@example.com`;
  await createTransport({
    host: LOOPBACK,
    port: TEST_STACK.ports.smtp,
  }).sendMail({
    from: "sender@example.com",
    to,
    subject: "<b>Roof</b>",
    text: "Price <i>drop</i>",
    html: '"><b>Roof</b>',
  });

  expect(await latestMail(to.toUpperCase())).toMatchObject({
    to,
    subject: "<b>Roof</b>",
  });
  const page = await download(`${origin}/?to=${to}`);
  expect(page).toContain("Price &lt;i&gt;drop&lt;/i&gt;");
  expect(page).not.toContain("<b>");
});
