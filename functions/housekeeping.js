import { finishInterruptedClosings } from "./accounts/closing.js";
import { remindOfClosingDates } from "./deals/closingDate.js";
import { settleAll } from "./lib/settleAll.js";
import { remindReviewers } from "./reviews/reminders.js";
import { remindBuyers } from "./showings/reminders.js";

export const runScheduledJobs = (server) =>
  settleAll([
    remindReviewers(server),
    remindBuyers(server),
    remindOfClosingDates(server),
    finishInterruptedClosings(server),
  ]);
