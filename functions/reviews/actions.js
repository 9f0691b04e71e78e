export { claim, claimNext, release } from "./claims.js";
export { accept, correctReport, reject } from "./decisions.js";
export { evidence } from "./evidence.js";
export { addNote } from "./notes.js";
