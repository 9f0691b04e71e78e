export { dismissQuestion, markMessagesRead } from "../conversations/marking.js";
export { sendMessage } from "../conversations/messaging.js";
export {
  getReviewerContact,
  makeOffer,
  withdrawOffer,
} from "../offers/offering.js";
export { moveClosingDate } from "./closingDate.js";
export { fileComplaint } from "./complaints.js";
export {
  markFellThrough,
  markSold,
  markUnderContract,
  withdraw,
} from "./endings.js";
export { resubmit, revise, submit } from "./submitting.js";
export { activity, archive } from "./upkeep.js";
