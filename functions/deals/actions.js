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
