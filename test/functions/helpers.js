import {
  createTestServer,
  getDocument,
  listDocuments,
  REVIEWER_FIGURES,
  runQuery,
} from "../support/server/index.js";

/** Monday, 10:00 AM in Columbus. */
export const NOW = Date.parse("2027-01-11T15:00:00Z");

const openServers = [];

afterEach(() =>
  Promise.all(openServers.splice(0).map((server) => server.close())),
);

/** An empty project with its clock frozen at NOW. It is closed after the current test. */
export function startServer(options) {
  const server = createTestServer({ now: NOW, ...options });
  openServers.push(server);
  return server;
}

export const expectActionError = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ name: "ActionError", reason });

/** Resolves to "ok" or the ActionError's reason. Any other error is rethrown. */
export async function getOutcome(promise) {
  try {
    await promise;
    return "ok";
  } catch (error) {
    if (error.name !== "ActionError") throw error;
    return error.reason;
  }
}

export const getOutcomes = (promises) => Promise.all(promises.map(getOutcome));

export const createMany = (count, create) =>
  Promise.all(Array.from({ length: count }, (_, index) => create(index)));

export const listEvents = (server, deal) =>
  runQuery(server, {
    collection: `deals/${deal.id}/events`,
    orderBy: ["version"],
  });

export const getLastEvent = async (server, deal) =>
  (await listEvents(server, deal)).at(-1);

export const getReview = (server, deal) =>
  getDocument(server, `reviews/${deal.id}`);

export const getShowing = (server, showing) =>
  getDocument(server, `showings/${showing.id}`);

export const listNotifications = (server, kind) =>
  listDocuments(server, "notifications", { kind });

/** The user id of every notification of `kind`, sorted. */
export const listRecipients = async (server, kind) =>
  (await listNotifications(server, kind)).map(({ userId }) => userId).sort();

export const getSortedUids = (users) => users.map(({ uid }) => uid).sort();

/** Options for rejectDeal, with the worked deal's figures and one item per reason. */
export const buildRejection = (reasons) => ({
  figures: REVIEWER_FIGURES,
  advice: { items: reasons.map((reason) => ({ reason })), text: "" },
});
