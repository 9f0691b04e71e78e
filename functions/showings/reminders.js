import { HOUR } from "@gablemark/domain";
import { readPaths, readQuery, transact } from "../lib/store.js";
import { notifyOfShowing } from "./notifications.js";

const REMINDER_LEAD_TIME = 2 * HOUR;

async function remindBuyer(context, { id, dealId, start }) {
  const [showing, review] = await readPaths(context, [
    `showings/${id}`,
    `reviews/${dealId}`,
  ]);
  const isStillDue =
    showing.status === "booked" && !showing.reminded && showing.start === start;
  if (!isStillDue) return;
  context.tx.update(context.db.doc(`showings/${id}`), { reminded: true });
  notifyOfShowing(context, showing.buyerId, showing, {
    kind: "showing_reminder",
    note: review.accessInstructions
      ? "Open the access instructions in the app before you go."
      : "We’ll tell you when the access instructions are ready.",
  });
}

export async function remindBuyers(server) {
  const { db, now } = server;
  const dueQuery = db
    .collection("showings")
    .where("status", "==", "booked")
    .where("reminded", "==", false)
    .where("start", ">", new Date(now))
    .where("start", "<=", new Date(now + REMINDER_LEAD_TIME));
  for (const showing of await readQuery(server, dueQuery))
    await transact(server, (context) => remindBuyer(context, showing));
}
