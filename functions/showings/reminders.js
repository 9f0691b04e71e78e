import { HOUR } from "@gablemark/domain";
import { readPath, readQuery, transact } from "../lib/store.js";
import { notify } from "../notifications/notify.js";
import { aboutShowing } from "./cancelShowing.js";

const REMIND_BEFORE = 2 * HOUR;

export async function remindBuyers(server) {
  const { db, now } = server;
  const due = db
    .collection("showings")
    .where("status", "==", "booked")
    .where("reminded", "==", false)
    .where("start", ">", new Date(now))
    .where("start", "<=", new Date(now + REMIND_BEFORE));
  for (const { id, start } of await readQuery(server, due)) {
    await transact(server, async (call) => {
      const showing = await readPath(call, `showings/${id}`);
      if (
        showing.status !== "booked" ||
        showing.reminded ||
        showing.start !== start
      )
        return;
      call.tx.update(db.doc(`showings/${id}`), { reminded: true });
      notify(call, {
        ...aboutShowing(showing, "The access instructions are in the app."),
        userId: showing.buyerId,
        kind: "showing_reminder",
      });
    });
  }
}
