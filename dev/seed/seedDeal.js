import { buildDealContent } from "./dealContent.js";
import * as dealSteps from "./dealSteps.js";
import * as offerSteps from "./offerSteps.js";
import * as showingSteps from "./showingSteps.js";

const STEPS = { ...dealSteps, ...offerSteps, ...showingSteps };

/** Replays `deal.history`, a list of [hoursAgo, step name, options]. */
export async function seedDeal(server, deal) {
  const dealId = deal.address.toLowerCase().replace(/\W+/g, "-");
  const replay = {
    ...server,
    deal,
    dealId,
    content: await buildDealContent(server, deal),
  };
  for (const [hoursAgo, stepName, options] of deal.history) {
    await STEPS[stepName](replay, { hoursAgo, ...options }).catch((cause) => {
      throw new Error(`Seed step ${stepName} failed for dealId=${dealId}`, {
        cause,
      });
    });
  }
}
