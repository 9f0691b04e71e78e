export { access, setAccess } from "./access.js";
export { addTimes, closeSlot, removeTime } from "./availability.js";
export { book, reschedule } from "./booking.js";
export { callOff, cancel, recordOutcome } from "./outcomes.js";
