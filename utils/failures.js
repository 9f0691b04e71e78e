import { REFUSALS } from "@gablemark/domain";

export const refusalText = (reason) => REFUSALS[reason][1];

/** Plain words for any failure. An error's own message is never shown. */
export function explainFailure(error) {
  const reason =
    error.details?.reason ??
    (error.code === "permission-denied" ? "not_allowed" : null);
  return reason in REFUSALS
    ? { reason, message: refusalText(reason) }
    : {
        reason: "unreachable",
        message:
          "We couldn’t reach Gablemark. Nothing is lost: check your connection and try again.",
      };
}
