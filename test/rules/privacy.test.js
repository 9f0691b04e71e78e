import { reportToForm } from "@gablemark/domain";
import {
  acceptDeal,
  addWindow,
  bookShowing,
  buildMediaKey,
  buildReport,
  chooseOffer,
  createApprovedBuyer,
  createDeniedBuyer,
  createPendingBuyer,
  createUser,
  makeOffer,
  rejectDeal,
  resubmitDeal,
  submitDeal,
} from "../support/server/index.js";
import { dumpDatabase } from "../support/stack/dumpDatabase.js";
import { isAllowed, setUpRulesProject } from "./rulesProject.js";

// Rules cannot hide a field, so these tests take a deal through the real server
// code and search everything that each user can read for each private value.

const { server, getBackend } = setUpRulesProject();

const MARKERS = {
  address: "77 Marker Street",
  contractPrice: "contractPrice",
  accessNote: "The key is under the mat",
  comp: "12 Comparable Court",
  document: "paper/",
  advice: "Photograph the roof from the street",
  reply: "The seller has agreed",
  internalNote: "This wholesaler inflates values",
  claim: "claimedBy",
  unfinishedReport: "Unverified foundation crack",
  publishedReport: "Sound structure throughout",
  accessInstructions: "Lockbox code is ORCHID",
  buyerName: "Beatrix Quill",
  fundsDocument: "quill-statement.pdf",
  buyerId: "quill-uid",
  offerNote: "My contractor can start in May",
  message: "Would a lower price work",
  complaint: "The sign says that it has sold",
};

const SUBMISSION = [
  "address",
  "contractPrice",
  "accessNote",
  "comp",
  "document",
];

const OWNER_MARKERS = [...SUBMISSION, "advice", "reply", "message"];

const BUYER_MARKERS = [
  "address",
  "publishedReport",
  "buyerName",
  "fundsDocument",
  "buyerId",
  "offerNote",
];

const users = {};
let deal;
let offer;

/** Returns the names of the MARKERS found in the documents that `user` can read. */
async function findReadableMarkers(user) {
  const documents = Object.entries(await dumpDatabase(server));
  const results = await Promise.all(
    documents.map(([path]) => isAllowed(getBackend(user).read(path))),
  );
  const text = JSON.stringify(
    documents.filter((document, index) => results[index]),
  );
  return Object.keys(MARKERS).filter((name) => text.includes(MARKERS[name]));
}

const callAsReviewer = (action, input) =>
  server.callAction(users.reviewer, action, { dealId: deal.id, ...input });

beforeAll(async () => {
  users.reviewer = await createUser(server, "reviewer");
  users.wholesaler = await createUser(server, "wholesaler");
  users.otherWholesaler = await createUser(server, "wholesaler");
  users.pendingBuyer = await createPendingBuyer(server);
  users.deniedBuyer = await createDeniedBuyer(server);
  users.otherBuyer = await createApprovedBuyer(server);
  const key = buildMediaKey({ uid: MARKERS.buyerId }, "funds");
  users.buyer = await createApprovedBuyer(server, {
    uid: MARKERS.buyerId,
    name: MARKERS.buyerName,
    application: { documents: [{ key, name: MARKERS.fundsDocument }] },
  });

  deal = await submitDeal(server, {
    wholesaler: users.wholesaler,
    content: {
      address: MARKERS.address,
      accessNote: MARKERS.accessNote,
      comps: [
        {
          address: MARKERS.comp,
          price: 210_000,
          sqft: 1_400,
          miles: 0.4,
          soldOn: "2025-11-02",
        },
      ],
      documents: [
        {
          key: buildMediaKey(users.wholesaler, "paper"),
          name: "contract.pdf",
          kind: "contract",
        },
      ],
    },
  });
  await callAsReviewer("reviews.claim");
  await callAsReviewer("reviews.addNote", { text: MARKERS.internalNote });
  const reportDraft = reportToForm(
    buildReport({
      summary: MARKERS.unfinishedReport,
      items: [
        {
          system: "foundation",
          rating: 2,
          cost: 9_000,
          notes: MARKERS.unfinishedReport,
        },
      ],
    }),
  );
  deal = await rejectDeal(server, deal, {
    reviewer: users.reviewer,
    advice: { text: MARKERS.advice },
    reportDraft,
  });
});

describe("a rejected deal", () => {
  const ownerMarkers = [...SUBMISSION, "advice"];

  test.each([
    ["wholesaler", ownerMarkers],
    ["otherWholesaler", []],
    ["pendingBuyer", []],
    ["deniedBuyer", []],
    ["otherBuyer", []],
  ])("%s reads only %j", async (name, expected) => {
    expect(await findReadableMarkers(users[name])).toEqual(expected);
  });
});

describe("the same deal, live with a showing, an offer and messages", () => {
  beforeAll(async () => {
    deal = await resubmitDeal(server, deal, {
      replies: { general: { text: MARKERS.reply, disagrees: false } },
    });
    deal = await acceptDeal(server, deal, {
      reviewer: users.reviewer,
      report: { summary: MARKERS.publishedReport },
    });
    await callAsReviewer("showings.setAccess", {
      instructions: MARKERS.accessInstructions,
    });
    await getBackend(users.reviewer).set(
      `users/${users.reviewer.uid}/reviewDrafts/${deal.id}`,
      {
        values: MARKERS.unfinishedReport,
        round: 2,
        savedAt: 1,
        revision: "first",
        baseRevision: null,
      },
    );
    await bookShowing(server, users.buyer, await addWindow(server, deal));
    offer = await makeOffer(server, users.buyer, deal, {
      note: MARKERS.offerNote,
    });
    await server.callAction(users.wholesaler, "deals.sendMessage", {
      dealId: deal.id,
      text: MARKERS.message,
    });
    await server.callAction(users.buyer, "deals.fileComplaint", {
      dealId: deal.id,
      reason: "unavailable",
      text: MARKERS.complaint,
    });
  });

  test.each([
    ["reviewer", Object.keys(MARKERS)],
    ["wholesaler", OWNER_MARKERS],
    ["otherWholesaler", []],
    ["pendingBuyer", []],
    ["deniedBuyer", []],
    ["buyer", BUYER_MARKERS],
    ["otherBuyer", ["address", "publishedReport"]],
  ])("%s reads only %j", async (name, expected) => {
    expect(await findReadableMarkers(users[name])).toEqual(expected);
  });
});

describe("the same deal, under contract with that buyer", () => {
  beforeAll(() => chooseOffer(server, deal, offer));

  test.each([
    ["wholesaler", OWNER_MARKERS],
    ["buyer", BUYER_MARKERS],
    ["otherBuyer", []],
  ])("%s reads only %j", async (name, expected) => {
    expect(await findReadableMarkers(users[name])).toEqual(expected);
  });
});
