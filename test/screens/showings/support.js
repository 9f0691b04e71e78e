import { callActionAs, renderApp } from "../../support/app";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import { listDocuments } from "../../support/server/documents.js";

/** renderApp, plus Jordan's `showing`, which is tomorrow at 9:30 AM EST, and ways to change it from another device. */
export async function renderWithShowing(options) {
  const app = await renderApp(options);
  const dealId = DEAL_IDS.live;
  const [showing] = await listDocuments(app, "showings", {
    dealId,
    buyerId: "jordan",
  });

  async function buildSlotInput(start) {
    const windows = await listDocuments(app, "availabilityWindows", { dealId });
    const { id } = windows.find(
      (window) => window.start <= start && start < window.end,
    );
    return { dealId, windowId: id, start };
  }

  return {
    ...app,
    showing,
    buildSlotInput,
    getStatus: () => app.db.documents.get(`showings/${showing.id}`).status,
    callOff: () =>
      callActionAs(app, showing.reviewerId, "showings.callOff", {
        showingId: showing.id,
        explanation: "The street is closed.",
      }),
    /** To 10:00 AM EST. */
    reschedule: async () =>
      callActionAs(app, "jordan", "showings.reschedule", {
        showingId: showing.id,
        ...(await buildSlotInput(showing.end)),
      }),
    setInstructions: (instructions) =>
      callActionAs(app, showing.reviewerId, "showings.setAccess", {
        dealId,
        instructions,
      }),
  };
}
