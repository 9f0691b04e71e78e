import { idField, paragraphsField } from "@gablemark/domain";
import { withdrawDealAsOperator } from "../../functions/deals/endings.js";
import { readOption } from "../options.js";

const reasonField = paragraphsField(
  500,
  "Give a reason. The wholesaler will read it.",
);

export const withdrawDeal = {
  options: ["deal", "reason"],
  async run(server, options) {
    const { address } = await withdrawDealAsOperator(
      server,
      readOption(options, "deal", idField),
      readOption(options, "reason", reasonField),
    );
    return `${address} is withdrawn.`;
  },
};
