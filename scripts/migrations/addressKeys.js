import { buildAddressKey } from "@gablemark/domain";

/** The duplicate query matches stored keys, and release 1.0.0 built them differently. */
export const addressKeysMigration = {
  description: "recompute address keys",
  collectionId: "deals",
  listWrites(context, deal, path) {
    const addressKey = buildAddressKey(deal);
    return addressKey === deal.addressKey ? [] : [[path, { addressKey }]];
  },
};
