// Costs are midpoints of national ranges: starting points that the reviewer edits.
// `rating` is the condition that usually calls for that repair.
const PRESETS = {
  roof: [
    { label: "Patch", rating: 3, cost: 1_200 },
    { label: "Repair", rating: 3, cost: 3_600 },
    { label: "Replace", rating: 2, cost: 10_500 },
  ],
  foundation: [
    { label: "Repair", rating: 3, cost: 5_000 },
    { label: "Rebuild", rating: 1, cost: 15_000 },
  ],
  hvac: [
    { label: "Furnace", rating: 2, cost: 5_250 },
    { label: "AC", rating: 2, cost: 5_750 },
    { label: "Both", rating: 1, cost: 13_000 },
  ],
  electrical: [
    { label: "Panel", rating: 3, cost: 2_750 },
    { label: "Rewire", rating: 2, cost: 14_000 },
  ],
  plumbing: [
    { label: "Repair", rating: 3, cost: 1_500 },
    { label: "Repipe", rating: 2, cost: 9_500 },
  ],
  water_heater: [{ label: "Replace", rating: 2, cost: 1_550 }],
  windows: [
    { label: "One", rating: 3, cost: 600 },
    { label: "Four", rating: 3, cost: 2_400 },
    { label: "All", rating: 2, cost: 7_000 },
  ],
  interior: [
    { label: "Cosmetic", rating: 3, costPerSqft: 17.5 },
    { label: "Remodel", rating: 2, costPerSqft: 37.5 },
  ],
  exterior: [
    { label: "Paint", rating: 3, cost: 5_500 },
    { label: "Siding", rating: 2, cost: 14_000 },
  ],
  other: [{ label: "Clean-out", rating: 3, cost: 1_500 }],
};

export const SOUND_PRESET = { label: "Sound", rating: 4, cost: 0 };

/** SOUND_PRESET, then the system's usual repairs. */
export const listRepairPresets = (system, sqft) => [
  SOUND_PRESET,
  ...PRESETS[system].map(({ label, rating, cost, costPerSqft }) => ({
    label,
    rating,
    cost: cost ?? Math.round((costPerSqft * sqft) / 50) * 50,
  })),
];
