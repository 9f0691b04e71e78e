import { MOVES } from "@gablemark/domain";
import { dealInput, moveDeal, readsDeal, requireVisible } from "./moveDeal.js";

const plainMove = (action) => ({
  allowedRoles: [MOVES[action].actor],
  input: dealInput(),
  reads: readsDeal,
  change(call, docs) {
    requireVisible(docs);
    return moveDeal(call, docs.deal, action);
  },
});

export const withdraw = plainMove("withdraw");
export const markUnderContract = plainMove("markUnderContract");
export const markSold = plainMove("markSold");
