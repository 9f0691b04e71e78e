export { claim, claimNext, keep, release } from "./claims.js";
export { demand } from "./demand.js";
export { evidence } from "./evidence.js";
export {
  copyColleagueReport,
  copyEarlierReport,
  recordProgress,
} from "./handOver.js";
export { addNote } from "./notes.js";
export { accept, correctReport } from "./publishing.js";
export { reject } from "./rejecting.js";
export { earlierSubmissions } from "./sameAddress.js";
export { search } from "./search.js";
export { estimate } from "../valuation/estimates.js";
