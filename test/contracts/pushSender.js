import { randomUUID } from "node:crypto";

/**
 * What the app and the server need of a PushSender. Call it in a Jest
 * `describe`. `setUp` runs before each test and returns:
 *
 * - `app`: the device's half, `{ register, onOpen }`, with permission granted.
 * - `server`: the server's half, `{ send }`.
 * - `saveToken(userId, token)`: writes users/{userId}.pushToken.
 * - `tapNext()`: waits for the next push to show on the device, and taps it.
 */
export function pushSenderContract(setUp) {
  let kit;
  let userId;
  let token;
  let opened;
  let stopListening;

  beforeEach(async () => {
    kit = await setUp();
    userId = randomUUID();
    token = await kit.app.register();
    await kit.saveToken(userId, token);
    opened = [];
    stopListening = kit.app.onOpen((push) => opened.push(push));
  });

  afterEach(() => stopListening());

  async function sendAndTap(kind, dealId) {
    await kit.server.send(userId, kind, dealId);
    await kit.tapNext();
  }

  test("a tapped push carries its kind and deal, and nothing else", async () => {
    await sendAndTap("new_match", "deal-1");
    expect(opened).toEqual([{ kind: "new_match", dealId: "deal-1" }]);
  });

  test("a push may have no deal", async () => {
    await sendAndTap("qualification_decided", null);
    expect(opened).toEqual([{ kind: "qualification_decided", dealId: null }]);
  });

  test("registering again keeps the token and doubles no push", async () => {
    expect(token).toMatch(/\S/);
    expect(await kit.app.register()).toBe(token);
    await sendAndTap("deal_rejected", "deal-1");
    await sendAndTap("deal_accepted", "deal-2");
    expect(opened.map(({ dealId }) => dealId)).toEqual(["deal-1", "deal-2"]);
  });

  test.each([
    ["another device", "another-device"],
    ["no device", null],
  ])("a push for a user with %s does not arrive here", async (_, theirs) => {
    const otherId = randomUUID();
    await kit.saveToken(otherId, theirs);
    await kit.server.send(otherId, "new_match", "theirs");
    await sendAndTap("new_match", "mine");
    expect(opened).toEqual([{ kind: "new_match", dealId: "mine" }]);
  });

  test("a listener that has unsubscribed hears nothing", async () => {
    stopListening();
    await sendAndTap("new_match", "deal-1");
    expect(opened).toEqual([]);
  });
}
