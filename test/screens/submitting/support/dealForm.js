import { fillFields, renderApp, tapControl } from "../../../support/app";

const STEP_NAMES = [
  "place",
  "property",
  "numbers",
  "photos",
  "evidence",
  "summary",
];

/** Renders the app on a draft, which is created by the first edit. */
export async function openDraft({ draftId = "first-draft", ...options } = {}) {
  const app = await renderApp({
    user: "Owen",
    path: `drafts/${draftId}`,
    ...options,
  });
  return {
    ...app,
    /** The form's values as the server holds them. */
    getSavedDeal() {
      const [, draft] = [...app.db.documents].find(([path]) =>
        path.endsWith(`/dealDrafts/${draftId}`),
      );
      return JSON.parse(draft.values).deal;
    },
  };
}

/** Starts a draft that has only a street address, and continues to `stepName`. */
export async function openStep(stepName, options) {
  const app = await openDraft(options);
  await fillFields({ "Street address": "9 Elm St" });
  for (let index = 0; index < STEP_NAMES.indexOf(stepName); index++)
    await tapControl("Continue");
  return app;
}
