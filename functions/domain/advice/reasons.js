import {
  access,
  contract,
  duplicate,
  market,
  time,
  title,
} from "./contractReasons.js";
import { arv, facts, repairs, risk } from "./evidenceReasons.js";
import { photos } from "./photosReason.js";
import { price } from "./priceReason.js";

export { closesTooSoon, describeClosing } from "./contractReasons.js";
export { findMissingShots, findPendingShots } from "./photosReason.js";

/**
 * Every reason a deal is rejected for. Adding one is adding an entry:
 *
 * label, title(item)    its name for reviewers, and its to-do for the wholesaler
 * field                 the Deal Form field it sits beside
 * flag(context)         a short finding when the reason is suggested, or falsy
 * draft(item, context)  the advice, from this deal's figures
 *
 * and where they apply:
 *
 * target(context), targetKind, targetLabel   a value for `field` to reach
 * targetPhrases           the words that introduce a dollar target in the drafted text
 * meets(value, target), corrected(change)    "met": the app can tell it is fixed
 * supplied(change), documentKinds            "added": a reviewer has to look
 * evidence                the button that opens the form where proof goes
 * pointers(context)       the shots or field it starts out pointing at
 * outlook(item, context)  when it is more than a quick fix
 */
export const REASONS = {
  price,
  arv,
  repairs,
  photos,
  risk,
  facts,
  contract,
  duplicate,
  time,
  access,
  title,
  market,
};

export const itemTitle = (item) => REASONS[item.reason].title(item);
