import { DAY } from "@gablemark/domain";
import { deleteQueryResults } from "../lib/paging.js";

const READ_NOTIFICATION_TTL_MS = 90 * DAY;

/** A job and not a TTL policy, because an unread notification stays however old it is. */
export const deleteExpiredNotifications = (server) =>
  deleteQueryResults(
    server,
    server.db
      .collection("notifications")
      .where("read", "==", true)
      .where("sentAt", "<", new Date(server.now - READ_NOTIFICATION_TTL_MS)),
  );
