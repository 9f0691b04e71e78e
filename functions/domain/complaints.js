import { z } from "zod/v3";
import { keyOf, paragraphsField } from "./fields.js";

// Buyers "report a deal". The code says complaint, because a report is the Damage Report.

export const COMPLAINT_REASONS = {
  inaccurate: { label: "Wrong or misleading" },
  unavailable: { label: "Not for sale" },
  fraud: { label: "Looks like fraud" },
  offensive: { label: "Offensive content" },
  other: { label: "Something else" },
};

export const complaintSchema = z.strictObject({
  reason: keyOf(COMPLAINT_REASONS, "Choose what’s wrong."),
  text: paragraphsField(1_000).default(""),
});
