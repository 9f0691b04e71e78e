export { activity, archive, moveClosingDate } from "./upkeep.js";
export { markSold, markUnderContract, withdraw } from "./endings.js";
export { resubmit, revise, submit } from "./submitting.js";
