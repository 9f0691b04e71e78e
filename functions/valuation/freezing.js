import {
  applyCompSelection,
  buildRoundEstimate,
  buildSubject,
  getZonedDay,
  throwIf,
} from "@gablemark/domain";
import { getLatestToday } from "../deals/datedRules.js";
import { getEstimatePath } from "./estimates.js";

export const getEstimateReads = ({ dealId, version, compSelection }) => ({
  storedEstimate: getEstimatePath({ dealId, version, pin: compSelection.pin }),
});

/**
 * The comps that a decision's `compSelection` stands for. Imported sales come from the
 * server's own copy, and a wholesaler's comps are never among them.
 * @returns {?import("../domain/valuation/adjusting.js").Valuation}
 */
export function freezeValuation({ input, now }, { deal, storedEstimate }) {
  const { compSelection } = input;
  throwIf(
    compSelection.ownSales.some(({ soldOn }) => soldOn > getLatestToday(now)),
    "invalid_input",
    { field: "compSelection.ownSales" },
  );
  const roundEstimate =
    storedEstimate ??
    buildRoundEstimate({
      subject: buildSubject(deal, compSelection.pin),
      sales: [],
      today: getZonedDay(deal.timeZone, now),
    });
  return applyCompSelection(roundEstimate, compSelection);
}

/** Writes the copy that buyers read, or deletes an earlier round's. */
export function publishValuation({ db, tx }, dealId, valuation) {
  const valuationRef = db.doc(`valuations/${dealId}`);
  if (valuation) tx.set(valuationRef, valuation);
  else tx.delete(valuationRef);
}
