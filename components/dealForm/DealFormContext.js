import createRequiredContext from "../../context/createRequiredContext";

/** { draft, rejected, focus, goTo, goToField }: what every step of the Deal Form may need. */
const [DealFormContext, useDealForm] = createRequiredContext("DealForm");

export { DealFormContext, useDealForm };
