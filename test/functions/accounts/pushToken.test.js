import {
  createId,
  createUser,
  listDocuments,
} from "../../support/server/index.js";
import { setUpServer } from "./helpers.js";

const server = setUpServer();
let pushToken;
let user;

beforeEach(async () => {
  pushToken = createId("device");
  user = await createUser(server, "buyer");
});

const attachToken = (caller, token = pushToken) =>
  server.callAction(caller, "accounts.attachPushToken", { pushToken: token });

const signOut = (caller, token) =>
  server.callAction(caller, "accounts.signOut", { pushToken: token });

const listHolderIds = async () =>
  (await listDocuments(server, "users", { pushToken })).map(({ id }) => id);

test("the token is stored on the profile", async () => {
  await attachToken(user);
  expect(await listHolderIds()).toEqual([user.uid]);
});

test("the token moves to the next user of the device", async () => {
  const nextUser = await createUser(server, "wholesaler");
  await attachToken(user);
  await attachToken(nextUser);
  expect(await listHolderIds()).toEqual([nextUser.uid]);
});

test("the token has one holder when two users attach it in parallel", async () => {
  const nextUser = await createUser(server, "wholesaler");
  await Promise.all([attachToken(user), attachToken(nextUser)]);
  expect(await listHolderIds()).toHaveLength(1);
});

test("a newer device replaces the token", async () => {
  await attachToken(user);
  await attachToken(user, createId("device"));
  expect(await listHolderIds()).toEqual([]);
});

test("signing out clears the token", async () => {
  await attachToken(user);
  await signOut(user, pushToken);
  expect(await listHolderIds()).toEqual([]);
});

test.each(["another-device", null])(
  "signing out on a device with the token %j keeps it",
  async (otherToken) => {
    await attachToken(user);
    await signOut(user, otherToken);
    expect(await listHolderIds()).toEqual([user.uid]);
  },
);

test("another user's sign-out keeps it", async () => {
  await attachToken(user);
  await signOut(await createUser(server, "wholesaler"), pushToken);
  expect(await listHolderIds()).toEqual([user.uid]);
});

test("a signed-out device can detach its token", async () => {
  await attachToken(user);
  await server.callAction(null, "accounts.detachPushToken", { pushToken });
  expect(await listHolderIds()).toEqual([]);
});
