import { plusDays, reportToForm, SLOT, utcDay } from "@gablemark/domain";
import {
  addWindow,
  bookShowing,
  buildAdvice,
  buildApplication,
  buildCriteria,
  buildDealContent,
  buildErrorReport,
  buildMediaKey,
  buildOfferTerms,
  buildReport,
  buildSlotInput,
  chooseOffer,
  createApprovedBuyer,
  createId,
  createLiveDeal,
  makeOffer,
  rejectDeal,
  REVIEWER_FIGURES,
  submitDeal,
  viewReport,
} from "../../support/server/index.js";
import { requestCode } from "../accounts/helpers.js";

const ADVICE = buildAdvice({
  praise: "The street is in demand.",
  outlook: "needs_seller",
  items: [
    {
      reason: "price",
      mustFix: true,
      note: "Bring the asking price down to what buyers can pay.",
      target: 109_750,
    },
    {
      reason: "photos",
      mustFix: false,
      note: "Add a photo of the roof from the street.",
      shots: ["roof"],
    },
  ],
});

const getFutureDay = (server) => plusDays(utcDay(server.now), 10);

/** Sets the optional fields too, so that the property tests mutate them. */
const buildFullContent = (server, wholesaler) =>
  buildDealContent(wholesaler, {
    notes: "Estate sale.",
    accessNote: "Call ahead.",
    pinPlaced: true,
    closingDate: getFutureDay(server),
    monthlyRent: 1_450,
    comps: [
      {
        address: "12 Elm Court",
        price: 210_000,
        sqft: 1_400,
        miles: 0.4,
        soldOn: "2025-11-02",
      },
    ],
    documents: [
      { key: buildMediaKey(wholesaler, "paper"), name: "bid.pdf", kind: "bid" },
    ],
  });

const createRejectedDeal = async (server, users) =>
  rejectDeal(server, await submitDeal(server, users), {
    reviewer: users.reviewer,
    advice: ADVICE,
  });

async function createDealUnderContract(server, users) {
  const deal = await createLiveDeal(server, users);
  return chooseOffer(server, deal, await makeOffer(server, users.buyer, deal));
}

async function createDealWithMessage(server, users) {
  const deal = await createLiveDeal(server, users);
  await server.callAction(users.wholesaler, "deals.sendMessage", {
    dealId: deal.id,
    text: "Would $120,000 work?",
  });
  return deal;
}

async function createWindow(server, users) {
  const deal = await createLiveDeal(server, users);
  await viewReport(server, users.buyer, deal.id);
  await viewReport(server, users.otherBuyer, deal.id);
  // A buyer can't hold two showings at one time.
  const { size } = await server.db.collection("availabilityWindows").get();
  return addWindow(server, deal, { from: (10 + size) * 60 });
}

const prepareDeal = (createDeal, fields) => async (server, users) => ({
  dealId: (await createDeal(server, users)).id,
  ...fields,
});

const prepareShowing = (fields) => async (server, users) => {
  const window = await createWindow(server, users);
  const showing = await bookShowing(server, users.buyer, window);
  return { showingId: showing.id, ...fields };
};

/**
 * For each action, `(server, users, caller)` creates the state that it needs and
 * returns an input that succeeds for `caller`.
 */
export const VALID_INPUTS = {
  "accounts.requestCode": () => ({ email: `${createId("user")}@example.com` }),
  "accounts.verifyCode": async (server, { buyer: { email } }) => ({
    email,
    code: await requestCode(server, email),
  }),
  "accounts.reportError": () => buildErrorReport(),
  "accounts.register": (server, users, { role = "buyer" }) => ({
    role,
    name: "Dana Whitfield",
    phone: "614-555-0142",
  }),
  "accounts.getTime": () => ({}),
  "accounts.detachPushToken": () => ({ pushToken: "device-1" }),
  "accounts.markInboxRead": () => ({}),
  "accounts.signOut": () => ({ pushToken: "device-1" }),
  "accounts.deleteAccount": () => ({ confirmsLastReviewer: true }),
  "accounts.listDeleted": (server, { buyer }) => ({ uids: [buyer.uid] }),
  "accounts.attachPushToken": () => ({ pushToken: "device-1" }),
  "accounts.apply": (server, users, caller) => buildApplication(caller),
  "accounts.decideBuyer": (server, users) => ({
    buyerId: users.pendingBuyer.uid,
    round: 1,
    status: "denied",
    explanation: "The letter is unsigned.",
  }),
  "accounts.withdrawApproval": async (server, { reviewer }) => ({
    buyerId: (await createApprovedBuyer(server, { reviewer })).uid,
    round: 1,
    explanation: "The statement was altered.",
  }),

  "deals.submit": (server, users, caller) => ({
    dealId: createId("deal"),
    content: buildFullContent(server, caller),
  }),
  "deals.resubmit": async (server, users) => ({
    dealId: (await createRejectedDeal(server, users)).id,
    version: 2,
    content: buildFullContent(server, users.wholesaler),
    replies: { price: { text: "The seller is firm.", disagrees: true } },
  }),
  "deals.revise": prepareDeal(createLiveDeal, {
    askingPrice: 120_000,
    occupancy: "occupied",
  }),
  "deals.withdraw": prepareDeal(createLiveDeal),
  "deals.archive": prepareDeal(createRejectedDeal, { archived: true }),
  "deals.moveClosingDate": async (server, users) => ({
    dealId: (await createLiveDeal(server, users)).id,
    closingDate: getFutureDay(server),
  }),
  "deals.activity": prepareDeal(createLiveDeal),
  "deals.sendMessage": async (server, users, caller) => ({
    dealId: (await createLiveDeal(server, users)).id,
    topic: "Roof",
    text: "Is this the leak?",
    photoKeys: [buildMediaKey(caller)],
    expectsReply: true,
  }),
  "deals.markMessagesRead": prepareDeal(createDealWithMessage, {
    messageCount: 1,
  }),
  "deals.dismissQuestion": prepareDeal(createDealWithMessage, {
    messageCount: 1,
  }),
  "deals.fileComplaint": prepareDeal(createLiveDeal, {
    reason: "unavailable",
    text: "The owner says that it has sold.",
  }),
  "deals.makeOffer": async (server, users, caller) => {
    const { id: dealId } = await createLiveDeal(server, users);
    await viewReport(server, caller, dealId);
    return { dealId, ...buildOfferTerms(server) };
  },
  "deals.withdrawOffer": async (server, users) => {
    const deal = await createLiveDeal(server, users);
    await makeOffer(server, users.buyer, deal);
    return { dealId: deal.id };
  },
  "deals.getReviewerContact": prepareDeal(createDealUnderContract),
  "deals.markUnderContract": async (server, users) => {
    const deal = await createLiveDeal(server, users);
    const { buyerId, revision } = await makeOffer(server, users.buyer, deal);
    return { dealId: deal.id, offer: { buyerId, revision } };
  },
  "deals.markFellThrough": prepareDeal(createDealUnderContract, {
    explanation: "The lender pulled out.",
  }),
  "deals.markSold": prepareDeal(createDealUnderContract),

  "reviews.claim": prepareDeal(submitDeal, { takeOver: false }),
  "reviews.claimNext": () => ({}),
  "reviews.release": prepareDeal(submitDeal),
  "reviews.keep": prepareDeal(submitDeal, { isKept: true }),
  "reviews.recordProgress": prepareDeal(submitDeal, {
    round: 1,
    systemsDone: 4,
  }),
  "reviews.copyColleagueReport": async (server, users) => {
    const { id: dealId } = await submitDeal(server, users);
    const values = JSON.stringify({ report1: reportToForm(buildReport()) });
    const reviewerId = users.reviewer.uid;
    await server.db
      .doc(`users/${reviewerId}/reviewDrafts/${dealId}`)
      .set({ values });
    return { dealId, reviewerId };
  },
  "reviews.copyEarlierReport": async (server, users) => ({
    sourceDealId: (await createLiveDeal(server, users)).id,
    dealId: (await submitDeal(server, users)).id,
  }),
  "reviews.earlierSubmissions": prepareDeal(submitDeal),
  "reviews.search": (server) => ({
    text: "Alder",
    after: { id: "deal-1", submittedAt: server.now },
  }),
  "reviews.evidence": prepareDeal(submitDeal),
  "reviews.demand": prepareDeal(submitDeal, {
    arv: 205_000,
    repairs: 44_000,
    target: 109_750,
  }),
  "reviews.estimate": prepareDeal(submitDeal, {
    version: 1,
    pin: { lat: 39.97, lng: -83 },
  }),
  "reviews.addNote": prepareDeal(submitDeal, { text: "Check the title." }),
  "reviews.accept": prepareDeal(submitDeal, {
    version: 1,
    report: buildReport(),
    verdicts: {},
  }),
  "reviews.reject": prepareDeal(submitDeal, {
    version: 1,
    advice: ADVICE,
    figures: REVIEWER_FIGURES,
    reportDraft: reportToForm(buildReport()),
    verdicts: {},
  }),
  "reviews.correctReport": prepareDeal(createLiveDeal, {
    reportVersion: 1,
    report: buildReport({ asIsValue: 130_000 }),
  }),

  "searches.save": () => ({
    searchId: null,
    label: "Near downtown",
    notify: true,
    criteria: buildCriteria({ maxPrice: 150_000, propertyTypes: ["condo"] }),
  }),

  "showings.book": async (server, users) =>
    buildSlotInput(await createWindow(server, users)),
  "showings.reschedule": async (server, users) => {
    const window = await createWindow(server, users);
    const { id } = await bookShowing(server, users.buyer, window);
    return { ...buildSlotInput(window, window.start + SLOT), showingId: id };
  },
  "showings.access": async (server, users) => {
    const window = await createWindow(server, users);
    const showing = await bookShowing(server, users.buyer, window);
    server.setClock(showing.start);
    return { showingId: showing.id };
  },
  "showings.cancel": prepareShowing(),
  "showings.addTimes": async (server, users) => ({
    dealId: (await createLiveDeal(server, users)).id,
    days: [getFutureDay(server)],
    ranges: [{ from: 600, to: 720 }],
  }),
  "showings.removeTime": async (server, users) => ({
    windowId: (await createWindow(server, users)).id,
    bookings: 0,
  }),
  "showings.closeSlot": async (server, users) => {
    const { dealId, start } = await createWindow(server, users);
    return { dealId, start };
  },
  "showings.setAccess": prepareDeal(createLiveDeal, {
    instructions: "Use the lockbox.",
  }),
  "showings.callOff": prepareShowing({ explanation: "The seller is away." }),
  "showings.recordOutcome": async (server, users) => {
    const window = await createWindow(server, users);
    const showing = await bookShowing(server, users.buyer, window);
    server.setClock(showing.end);
    return { showingId: showing.id, status: "completed" };
  },

  "places.search": () => ({ text: "Columbus" }),
};
