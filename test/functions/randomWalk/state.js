import { fromSnapshot } from "@gablemark/domain";
import { listDocuments } from "../../support/server/index.js";

const COLLECTIONS = [
  "deals",
  "reviews",
  "damageReports",
  "availabilityWindows",
  "showings",
  "bookedSlots",
  "offers",
  "submissionQuotas",
  "notifications",
  "users",
];

const compareByDealAndStart = (a, b) =>
  a.dealId.localeCompare(b.dealId) || a.start - b.start;

/** Every document that the steps and invariants use, by collection. Call it while no action is running. */
export async function readState(server) {
  const state = { now: server.now };
  for (const name of COLLECTIONS)
    state[name] = await listDocuments(server, name);
  // Firestore's generated ids would make the order, and so a seed's picks, differ between runs.
  state.availabilityWindows.sort(compareByDealAndStart);
  state.showings.sort(compareByDealAndStart);
  const { docs } = await server.db.collectionGroup("events").get();
  state.events = docs
    .map((doc) => ({ ...fromSnapshot(doc), dealId: doc.ref.parent.parent.id }))
    .sort((a, b) => a.version - b.version);
  return state;
}
