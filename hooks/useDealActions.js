import useServerAction from "./useServerAction";

/** `transition` is a key of MOVES whose action takes only a dealId. */
export const useDealTransition = (transition) =>
  useServerAction(`deals.${transition}`);

export const useReviseDeal = () => useServerAction("deals.revise");

export const useMoveClosingDate = () =>
  useServerAction("deals.moveClosingDate");

export const useArchiveDeal = () => useServerAction("deals.archive");
