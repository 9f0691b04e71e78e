import { GrpcStatus } from "firebase-admin/firestore";
import { NOTIFICATION_KINDS } from "@gablemark/domain";
import { settleAll } from "../lib/settleAll.js";

const notification = (now, fields) => ({
  title: NOTIFICATION_KINDS[fields.kind].title,
  dealId: null,
  ...fields,
  sentAt: new Date(now),
  read: false,
  deliveredBy: [],
});

/** Commits with the change that it tells of. Mail and push follow from a trigger. */
export function notify({ db, tx, now }, fields) {
  tx.set(db.collection("notifications").doc(), notification(now, fields));
}

/** Tells each user once per `occasion`, however often it is called. */
export async function notifyOnce({ db, now }, occasion, userIds, fields) {
  const writer = db.bulkWriter();
  const writes = userIds.map((userId) =>
    writer
      .create(
        db.doc(`notifications/${fields.kind}_${occasion}_${userId}`),
        notification(now, { ...fields, userId }),
      )
      .catch((error) => {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      }),
  );
  await settleAll([...writes, writer.close()]);
}
