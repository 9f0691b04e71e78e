import createRequiredContext from "../../context/createRequiredContext";

/** { draft, rejected, focus, goToStep, goToField }: what every step of the Deal Form may need. */
const [DealFormContext, useDealForm] = createRequiredContext("DealForm");

export { DealFormContext, useDealForm };
