import { once } from "node:events";
import { createServer } from "node:net";
import { LOOPBACK, TEST_STACK } from "../../../dev/stacks.js";
import { createMailer, getTlsOptions } from "../../../functions/lib/mailer.js";
import { createId } from "../../support/server/index.js";
import { latestCode } from "../../support/stack/index.js";
import { expectActionError } from "../helpers.js";
import { setUpServer } from "./helpers.js";

jest.mock("firebase-functions/logger");

const server = setUpServer();
let email;
let smtpServer;
let sockets;

beforeEach(async () => {
  email = `${createId("user")}@example.com`;
  sockets = [];
  smtpServer = createServer((socket) => sockets.push(socket));
  await once(smtpServer.listen(0, LOOPBACK), "listening");
});

afterEach(() => {
  sockets.forEach((socket) => socket.destroy());
  smtpServer.close();
});

function requestCodeThrough({ port, timeoutMs }) {
  server.mailer = createMailer({
    host: LOOPBACK,
    port,
    from: "no-reply@example.com",
    timeoutMs,
  });
  return server.callAction(null, "accounts.requestCode", { email });
}

test("a working SMTP server receives the code", async () => {
  await requestCodeThrough({ port: TEST_STACK.ports.smtp });
  expect(await latestCode(email)).toMatch(/^\d{6}$/);
});

test("an SMTP server that is down gives mail_failed", async () => {
  const { port } = smtpServer.address();
  await once(smtpServer.close(), "close");
  await expectActionError(requestCodeThrough({ port }), "mail_failed");
});

test("an SMTP server that never responds gives mail_failed", async () => {
  const { port } = smtpServer.address();
  await expectActionError(
    requestCodeThrough({ port, timeoutMs: 300 }),
    "mail_failed",
  );
});

test("an SMTP server that never completes a response gives mail_failed", async () => {
  smtpServer.on("connection", (socket) => {
    socket.write("220 ready\r\n");
    const timer = setInterval(() => socket.write("250-working\r\n"), 20);
    socket.on("close", () => clearInterval(timer));
    socket.on("error", () => socket.destroy());
  });
  const { port } = smtpServer.address();
  await expectActionError(
    requestCodeThrough({ port, timeoutMs: 300 }),
    "mail_failed",
  );
});

test.each([
  ["smtp.example.com", 587, { secure: false, requireTLS: true }],
  ["smtp.example.com", 465, { secure: true }],
  ["127.0.0.1", 2525, { secure: false, requireTLS: false }],
])("%s:%i connects with %j", (host, port, expected) => {
  expect(getTlsOptions({ host, port })).toMatchObject(expected);
});
