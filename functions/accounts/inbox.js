import { z } from "zod/v3";
import { ROLES } from "@gablemark/domain";
import { readQuery, transact } from "../lib/store.js";

const PAGE_SIZE = 500;

/** Marks one page of the caller's notifications as read. The app repeats it while `hasMore` is true. */
export const markInboxRead = {
  allowedRoles: Object.keys(ROLES),
  input: z.strictObject({}),
  async run(context) {
    const notifications = context.db.collection("notifications");
    // Read outside the transaction, which would otherwise block new notifications.
    const unread = await readQuery(
      context,
      notifications
        .where("userId", "==", context.uid)
        .where("read", "==", false)
        .select()
        .limit(PAGE_SIZE),
    );
    await transact(context, async ({ tx }) => {
      for (const { id } of unread)
        tx.update(notifications.doc(id), { read: true });
    });
    return { hasMore: unread.length === PAGE_SIZE };
  },
};
