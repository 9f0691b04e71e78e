// Midpoints of national ranges: starting points that the reviewer edits.
const PRESETS = {
  roof: () => ({ Patch: 1_200, Repair: 3_600, Replace: 10_500 }),
  foundation: () => ({ Repair: 5_000, Rebuild: 15_000 }),
  hvac: () => ({ Furnace: 5_250, AC: 5_750, Both: 13_000 }),
  electrical: () => ({ Panel: 2_750, Rewire: 14_000 }),
  plumbing: () => ({ Repair: 1_500, Repipe: 9_500 }),
  water_heater: () => ({ Replace: 1_550 }),
  windows: () => ({ One: 600, Four: 2_400, All: 7_000 }),
  interior: (sqft) => ({
    Cosmetic: sqft * 17.5,
    "With kitchen and baths": sqft * 37.5,
  }),
  exterior: () => ({ Paint: 5_500, Siding: 14_000 }),
  other: () => ({ "Clean-out": 1_500 }),
};

export const repairPresets = (system, sqft) =>
  Object.entries(PRESETS[system](sqft)).map(([label, cost]) => ({
    label,
    cost: Math.round(cost / 50) * 50,
  }));
