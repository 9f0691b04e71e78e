export { deleteAccount, listDeleted } from "./closing.js";
export {
  attachPushToken,
  detachPushToken,
  getTime,
  signOut,
} from "./devices.js";
export { reportError } from "./errorReports.js";
export { markInboxRead } from "./inbox.js";
export { apply, decideBuyer, withdrawApproval } from "./qualification.js";
export { register } from "./registration.js";
export { requestCode, verifyCode } from "./signIn.js";
