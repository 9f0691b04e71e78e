import { useStoredAccessCleanup } from "../../hooks/useAccessInstructions";

/** Runs on every screen. It is a component so that its clock renders nothing else. */
function StoredAccessCleanup() {
  useStoredAccessCleanup();
  return null;
}

export default StoredAccessCleanup;
