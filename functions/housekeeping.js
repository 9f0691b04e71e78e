import { finishInterruptedClosings } from "./accounts/closing.js";
import { removeScheduledFiles } from "./accounts/fileRemoval.js";
import { remindOfClosingDates } from "./deals/closingDate.js";
import { settleAll } from "./lib/settleAll.js";
import { deleteExpiredNotifications } from "./notifications/expiry.js";
import { remindReviewers } from "./reviews/reminders.js";
import { remindBuyers } from "./showings/reminders.js";

export const runScheduledJobs = (server) =>
  settleAll([
    remindReviewers(server),
    remindBuyers(server),
    remindOfClosingDates(server),
    deleteExpiredNotifications(server),
    finishInterruptedClosings(server).finally(() =>
      removeScheduledFiles(server),
    ),
  ]);
