import { callActionAs, renderApp, tapControl } from "../../support/app";
import { screen } from "@testing-library/react-native";
import { DEAL_IDS } from "../../support/screens/scenario.js";
import { getDocument } from "../../support/server/documents.js";
import { finishReport } from "./support/reviewSteps";

const dealId = DEAL_IDS.submitted;

test("an unsent report doesn't follow a deal to another address", async () => {
  const app = await renderApp({ user: "Renee", path: `queue/${dealId}` });
  await tapControl("Start report");
  await finishReport();
  await tapControl("Back");
  await callActionAs(app, "sam", "reviews.reject", {
    dealId,
    version: 1,
    advice: { text: "The contract names a different house." },
  });
  const { content } = await getDocument(app, `deals/${dealId}/events/1`);
  await callActionAs(app, "dana", "deals.resubmit", {
    dealId,
    version: 2,
    content: { ...content, address: "7 Oak St" },
  });
  await tapControl("Read round 2");
  await tapControl("Start report");

  expect(screen.getByText("0 of 10 done")).toBeOnTheScreen();
});
