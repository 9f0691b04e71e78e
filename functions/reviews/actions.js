export { claim, claimNext, release } from "./claims.js";
export { evidence } from "./evidence.js";
export { addNote } from "./notes.js";
export { accept, correctReport } from "./publishing.js";
export { reject } from "./rejecting.js";
