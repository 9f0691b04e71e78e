import {
  appendRound,
  buildAdviceForm,
  buildContext,
  sendAdvice,
} from "../fixtures.js";

/** The timeline after rejecting each of `rounds`: { items, text, ...context overrides }. */
export const rejectRounds = (...rounds) =>
  rounds.reduce((earlierEvents, { items = {}, text = "", ...overrides }) => {
    const context = buildContext({ ...overrides, earlierEvents });
    const form = buildAdviceForm(items, { text });
    return appendRound(context, sendAdvice(form, context));
  }, []);
