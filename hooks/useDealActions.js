import useServerAction from "./useServerAction";

/** `transition` is a key of MOVES. */
export const useDealTransition = (transition) =>
  useServerAction(`deals.${transition}`);

export const useReviseDeal = () => useServerAction("deals.revise");

export const useMoveClosingDate = () =>
  useServerAction("deals.moveClosingDate");

export const useMarkFellThrough = () =>
  useServerAction("deals.markFellThrough");

export const useArchiveDeal = () => useServerAction("deals.archive");
