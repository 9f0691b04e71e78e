import {
  createInputSchema,
  readDollars,
  readQuantity,
  standardFrom,
  standardSchema,
} from "@gablemark/domain";
import { readPath } from "../../functions/lib/store.js";
import { readOption } from "../options.js";

const STANDARD_OPTIONS = {
  "ceiling-percent": ["ceilingPercent", readQuantity("75")],
  "least-spread": ["leastSpread", readDollars],
  "fee-to-keep": ["feeToKeep", readDollars],
  "least-days-vacant": ["leastDaysVacant", readQuantity("7")],
  "least-days-occupied": ["leastDaysOccupied", readQuantity("10")],
};

export const setStandard = {
  options: Object.keys(STANDARD_OPTIONS),
  async run(server, options) {
    const reviewPolicy = standardFrom(
      await readPath(server, "settings/review"),
    );
    for (const [option, [name, read]] of Object.entries(STANDARD_OPTIONS)) {
      if (option in options)
        reviewPolicy[name] = readOption(
          options,
          option,
          createInputSchema(read, standardSchema.shape[name]),
        );
    }
    await server.db.doc("settings/review").set(reviewPolicy);
    return Object.entries(STANDARD_OPTIONS)
      .map(([option, [name]]) => `${option}: ${reviewPolicy[name]}`)
      .join("\n");
  },
};
