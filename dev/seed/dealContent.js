import { formatDollars, plusDays, SHOTS, utcDay } from "@gablemark/domain";
import { storeDocument, storePhoto } from "./media.js";
import { getTotalRepairs } from "./report.js";

const LAND_SHOTS = ["front", "back", "damage"];
const COMP_STREETS = [
  "Larkspur Ln",
  "Tamarack St",
  "Bellwort Ave",
  "Copper Kettle Rd",
  "Wren Hollow Dr",
];

const roundToThousand = (amount) => Math.round(amount / 1000) * 1000;

export function storePhotos(server, deal, shots) {
  const { owner, index, propertyType, repairs } = deal;
  const worn = Math.min(0.7, getTotalRepairs(repairs) / 100_000);
  return Promise.all(
    shots.map((shot) =>
      storePhoto(server, server.userIds[owner], {
        shot,
        seed: index + 1,
        propertyType,
        worn,
      }),
    ),
  );
}

export async function storeContract(server, { owner, address, contractPrice }) {
  const document = await storeDocument(server, server.userIds[owner], {
    kind: "paper",
    title: "Purchase contract",
    lines: [
      `Property: ${address}`,
      `Purchase price: ${formatDollars(contractPrice)}`,
      "Sample document",
    ],
  });
  return { ...document, kind: "contract" };
}

function buildComps({ index, sqft, arv }, today) {
  return [0.97, 1.0, 1.04].map((ratio, compIndex) => ({
    address: `${210 + index * 37 + compIndex * 118} ${COMP_STREETS[(index + compIndex) % COMP_STREETS.length]}`,
    price: roundToThousand(arv * ratio),
    sqft: Math.round(sqft * ratio),
    miles: [0.2, 0.5, 0.8][compIndex],
    soldOn: plusDays(today, -50 - compIndex * 35),
  }));
}

/** The first submission of a demo deal, with its photos and contract stored. */
export async function buildDealContent(server, deal) {
  const { facts, closesInDays, omittedShots, hasContract, propertyType } = deal;
  const today = utcDay(server.getTime(0));
  const shots = propertyType === "land" ? LAND_SHOTS : Object.keys(SHOTS);
  return {
    address: deal.address,
    propertyType,
    askingPrice: deal.askingPrice,
    contractPrice: deal.contractPrice,
    // Wholesalers estimate a little more optimistically than reviewers.
    arvEstimate: roundToThousand(deal.arv * 1.03),
    repairEstimate: roundToThousand(getTotalRepairs(deal.repairs) * 0.9),
    closingDate: plusDays(today, closesInDays),
    photos: await storePhotos(
      server,
      deal,
      shots.filter((shot) => !omittedShots.includes(shot)),
    ),
    comps: buildComps({ ...deal, ...facts }, today),
    documents: hasContract ? [await storeContract(server, deal)] : [],
    ...facts,
  };
}
