export { drawDocument } from "./drawDocument.js";
export { drawPhoto } from "./drawPhoto.js";
