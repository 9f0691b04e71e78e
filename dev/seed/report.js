import { sum, SYSTEMS } from "@gablemark/domain";

/** Per system: the shots that show it, the cost from which it counts as replaced, and a note for each condition. */
const SYSTEM_DETAILS = {
  roof: {
    shots: ["roof"],
    replacementCost: 6000,
    sound: "Shingles lie flat, with years left.",
    worn: "Flashing has lifted at the chimney and a few shingles are missing.",
    failed:
      "Shingles are curled through and the decking is soft at the eaves. Tear off and replace.",
  },
  foundation: {
    shots: ["foundation"],
    replacementCost: 7000,
    sound: "Walls are plumb and dry.",
    worn: "Hairline cracks with some seepage. Inject them and regrade.",
    failed: "The rear wall bows about an inch and needs bracing.",
  },
  hvac: {
    shots: ["furnace"],
    replacementCost: 6000,
    sound: "Heats and cools on demand.",
    worn: "The furnace runs but is near the end of its life.",
    failed:
      "The furnace doesn’t light and the condenser is missing. Replace both.",
  },
  electrical: {
    shots: ["panel"],
    replacementCost: 6000,
    sound: "Breaker panel and grounded outlets.",
    worn: "The panel is undersized and full. Upgrade to 200 amps.",
    failed: "Ungrounded wiring throughout. Rewire.",
  },
  plumbing: {
    shots: ["bathroom"],
    replacementCost: 5000,
    sound: "Good pressure and no leaks.",
    worn: "Slow drains and a leak under the vanity.",
    failed: "Galvanized supply lines have rusted nearly shut. Repipe.",
  },
  water_heater: {
    shots: ["water_heater"],
    replacementCost: 1400,
    sound: "A recent 40-gallon tank.",
    worn: "Works, but is past its warranty.",
    failed: "The tank is leaking at its base.",
  },
  windows: {
    shots: [],
    replacementCost: 5000,
    sound: "Double-pane throughout.",
    worn: "Several sashes are cracked or painted shut.",
    failed: "Single-pane with rotted sills. Replace all of them.",
  },
  interior: {
    shots: ["kitchen", "damage"],
    replacementCost: 20_000,
    sound: "Clean and ready to rent.",
    worn: "Needs paint and flooring throughout, and new kitchen counters.",
    failed:
      "The kitchen and bath need gutting, and two ceilings have water damage.",
  },
  exterior: {
    shots: ["back"],
    replacementCost: 8000,
    sound: "Siding and gutters are sound.",
    worn: "Peeling paint and loose gutters.",
    failed: "Siding has rotted along the bottom courses. Re-side.",
  },
  other: {
    shots: [],
    replacementCost: Infinity,
    worn: "Clear the brush and haul away debris.",
  },
};

export const getTotalRepairs = (repairs) => sum(Object.values(repairs));

function buildReportItem(system, cost, photos) {
  const details = SYSTEM_DETAILS[system];
  if (cost === 0) return { system, cost, rating: 4, notes: details.sound };
  const isReplaced = cost >= details.replacementCost;
  return {
    system,
    cost,
    rating: isReplaced ? 2 : 3,
    notes: isReplaced ? details.failed : details.worn,
    photoKeys: photos
      .filter(({ shot }) => details.shots.includes(shot))
      .map(({ key }) => key),
  };
}

/** `deal.repairs` maps a system to its cost. A system that it omits is sound or, for land, not applicable. */
export function buildReport(
  { repairs, arv, propertyType },
  { photos },
  assessedOn,
) {
  const isApplicable = (system) =>
    system in repairs || (propertyType !== "land" && system !== "other");
  const systems = Object.keys(SYSTEMS);
  const items = systems
    .filter(isApplicable)
    .map((system) => buildReportItem(system, repairs[system] ?? 0, photos));
  const [costliest] = items.toSorted((a, b) => b.cost - a.cost);
  return {
    items,
    notApplicable: systems.filter((system) => !isApplicable(system)),
    summary:
      propertyType === "land"
        ? "A level lot with water and sewer at the street. It only needs clearing."
        : `A workable house on a steady block. The ${SYSTEMS[costliest.system].noun} is the largest job, and nothing we saw should stop an experienced crew.`,
    asIsValue:
      Math.round((arv * 0.88 - getTotalRepairs(repairs)) / 1000) * 1000,
    assessedArv: arv,
    basis: "visit",
    assessedOn,
  };
}
