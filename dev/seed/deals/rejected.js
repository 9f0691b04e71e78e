import { COLUMBUS, INDIANAPOLIS, KANSAS_CITY } from "../metros.js";
import { defineDeal } from "./defineDeal.js";

export const REJECTED_DEALS = [
  defineDeal(COLUMBUS, {
    address: "2750 Hollin Gate Rd",
    location: ["43224", 40.0421, -82.9662],
    building: [3, 1.5, 1240, 1957],
    owner: "Dana",
    askingPrice: 122_000,
    contractPrice: 113_000,
    arv: 188_000,
    arvEstimate: 205_000,
    repairEstimate: 22_000,
    repairs: {
      roof: 9800,
      hvac: 7200,
      electrical: 2800,
      interior: 16_400,
      exterior: 3300,
    },
    omittedShots: ["panel", "furnace"],
    hasContract: false,
    closesInDays: 16,
    notes: "Estate sale. The heirs live out of state and want a quick close.",
    history: [
      [27, "submitDeal"],
      [
        19,
        "rejectDeal",
        {
          reasons: ["price", "repairs", "photos"],
          suggestions: ["contract"],
          praise: "A good street, and three-bed houses here sell fast.",
        },
      ],
    ],
  }),
  defineDeal(COLUMBUS, {
    address: "88 Quarry Bend",
    location: ["43204", 39.9538, -83.0791],
    building: [2, 1, 980, 1948],
    owner: "Dana",
    reviewer: "Sam",
    askingPrice: 104_000,
    contractPrice: 88_000,
    arv: 160_000,
    repairs: { windows: 4200, interior: 14_800, exterior: 3000 },
    history: [
      [9, "submitDeal"],
      [
        4,
        "rejectDeal",
        {
          reasons: ["price"],
          praise: "Clear photos and honest repair numbers.",
        },
      ],
    ],
  }),
  defineDeal(INDIANAPOLIS, {
    address: "519 Foundry Row",
    location: ["46218", 39.8061, -86.1012],
    building: [3, 1, 1100, 1925],
    owner: "Marcus",
    askingPrice: 39_000,
    contractPrice: 34_000,
    arv: 98_000,
    repairEstimate: 30_000,
    repairs: {
      roof: 11_000,
      foundation: 19_000,
      electrical: 12_000,
      plumbing: 8000,
      interior: 29_000,
    },
    history: [
      [130, "submitDeal"],
      [104, "rejectDeal", { reasons: ["price", "repairs"] }],
    ],
  }),
  defineDeal(KANSAS_CITY, {
    address: "4106 Tallgrass Ter",
    location: ["64130", 39.0352, -94.5431],
    building: [3, 2, 1380, 1962],
    owner: "Teresa",
    reviewer: "Sam",
    occupancy: "occupied",
    accessNote: "",
    askingPrice: 92_000,
    arv: 158_000,
    repairs: { hvac: 4500, interior: 17_000 },
    closesInDays: 5,
    history: [
      [52, "submitDeal"],
      [47, "rejectDeal", { reasons: ["time", "access"] }],
    ],
  }),
];
