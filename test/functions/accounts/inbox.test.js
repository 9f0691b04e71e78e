import { markAllRead } from "../../../services/InboxService.js";
import { createUser, listDocuments } from "../../support/server/index.js";
import { setUpServer } from "./helpers.js";

const server = setUpServer();

async function createUserWithUnread(count) {
  const user = await createUser(server, "buyer");
  const batch = server.db.batch();
  for (let index = 0; index < count; index++) {
    batch.create(server.db.collection("notifications").doc(), {
      userId: user.uid,
      read: false,
    });
  }
  await batch.commit();
  return user;
}

const markAllReadAs = (user) =>
  markAllRead({ call: (name) => server.callAction(user, name) });

const listUnread = ({ uid }) =>
  listDocuments(server, "notifications", { userId: uid, read: false });

test("an inbox of more than one page is marked as read", async () => {
  const user = await createUserWithUnread(501);
  await markAllReadAs(user);
  expect(await listUnread(user)).toEqual([]);
});

test("another user's inbox is unchanged", async () => {
  const otherUser = await createUserWithUnread(1);
  await markAllReadAs(await createUserWithUnread(1));
  expect(await listUnread(otherUser)).toHaveLength(1);
});
