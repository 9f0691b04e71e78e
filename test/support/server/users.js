import { enrollUser } from "../../../functions/accounts/registration.js";
import { buildApplication, buildCriteria } from "./inputs.js";
import { createId } from "./testServer.js";

const DEFAULT_NAMES = {
  wholesaler: "Wes Holloway",
  buyer: "Bea Navarro",
  reviewer: "Rita Okafor",
};

/** Creates the Auth account, its role claim and users/{uid}. */
export async function createUser(server, role, overrides = {}) {
  const uid = createId(role);
  const user = {
    uid,
    role,
    email: `${uid}@example.com`,
    name: DEFAULT_NAMES[role],
    phone: "+16145550142",
    ...overrides,
  };
  const authUser = await server.auth.createUser({
    uid: user.uid,
    email: user.email,
    emailVerified: true,
  });
  await enrollUser(server, authUser, user);
  return user;
}

export async function createPendingBuyer(
  server,
  { application, ...profile } = {},
) {
  const buyer = await createUser(server, "buyer", profile);
  await server.callAction(
    buyer,
    "accounts.apply",
    buildApplication(buyer, application),
  );
  return buyer;
}

async function createDecidedBuyer(server, decision, { reviewer, ...options }) {
  const buyer = await createPendingBuyer(server, options);
  await server.callAction(
    reviewer ?? (await createUser(server, "reviewer")),
    "accounts.decideBuyer",
    { buyerId: buyer.uid, round: 1, ...decision },
  );
  return buyer;
}

/** Without `options.reviewer`, a new reviewer is created to decide. */
export const createApprovedBuyer = (server, options = {}) =>
  createDecidedBuyer(server, { status: "approved" }, options);

export const createDeniedBuyer = (server, options = {}) =>
  createDecidedBuyer(
    server,
    { status: "denied", explanation: "The statement is over 90 days old." },
    options,
  );

/** `criteria` overrides buildCriteria's defaults. Returns the search id. */
export async function saveSearch(
  server,
  buyer,
  { label = "Near downtown", notify = true, ...criteria } = {},
) {
  const { searchId } = await server.callAction(buyer, "searches.save", {
    label,
    notify,
    criteria: buildCriteria(criteria),
  });
  return searchId;
}
