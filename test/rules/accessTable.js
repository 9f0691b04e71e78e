import { serverTimestamp } from "firebase/firestore";
import { buildDeal, buildDraft, USERS } from "./fixtures.js";

const REVIEWERS = ["reviewer", "otherReviewer"];
const APPROVED_BUYERS = ["buyer", "otherBuyer"];

const HIDDEN_STATUSES = [
  "submitted",
  "rejected",
  "under_contract",
  "sold",
  "withdrawn",
];

const SERVER_ONLY_PATHS = [
  "demand/live",
  "errorCounters/1",
  "fileRemovals/1",
  "estimates/live_1_submitted",
  "holds/buyer",
  "accessReleases/buyer",
  "mailTallies/1",
  "migrations/1",
  "receipts/buyer_book_1",
  "searchEntries/1",
  "sales/1",
  "salesImports/1",
  "signInCodes/1",
  "settings/unknown",
  "submissionQuotas/wholesaler",
  "unknown/buyer",
  "users/buyer/unknown/1",
];

/** One deal in each status, with the status as its id. */
export const DEALS = Object.fromEntries(
  ["live", ...HIDDEN_STATUSES].map((status) => [
    `deals/${status}`,
    buildDeal(status),
  ]),
);

const allowReads = (...names) => ({ get: names, list: names });

const buildProfileRow = (uid) => ({
  path: `users/${uid}`,
  update: { name: "Dana Marsh" },
  allowed: { get: [...new Set([uid, ...REVIEWERS])], update: [uid] },
  allowedWhenInactive: { get: [uid] },
});

const buildDraftRow = (uid, relativePath) => ({
  path: `users/${uid}/${relativePath}`,
  fields: buildDraft(),
  update: { revision: "first", baseRevision: null },
  allowed: { ...allowReads(uid), create: [uid], update: [uid], delete: [uid] },
});

const buildDealRow = (status, buyers) => ({
  path: `deals/${status}`,
  where: [
    ["wholesalerId", "==", "wholesaler"],
    ["status", "==", status],
  ],
  update: { askingPrice: 99_000 },
  allowed: {
    ...allowReads("wholesaler", ...buyers, ...REVIEWERS),
    listUnfiltered: REVIEWERS,
  },
});

const buildListingRows = (dealId, buyers) => [
  {
    path: `valuations/${dealId}`,
    allowed: { get: ["wholesaler", ...buyers, ...REVIEWERS] },
  },
  {
    path: `damageReports/${dealId}`,
    fields: { dealId },
    where: [["dealId", "==", dealId]],
    allowed: { get: [...buyers, ...REVIEWERS] },
  },
  ...[
    ["availabilityWindows", buyers],
    ["bookedSlots", ["wholesaler", ...buyers]],
  ].map(([collection, readers]) => ({
    path: `${collection}/${dealId}_1`,
    fields: { dealId },
    where: [["dealId", "==", dealId]],
    allowed: {
      ...allowReads(...readers, ...REVIEWERS),
      listUnfiltered: REVIEWERS,
    },
  })),
];

/**
 * path     the document under test
 * fields   what it holds, unless it is a profile or one of DEALS
 * where    the filters of `list`; `listUnfiltered` is tried as well when present
 * update   the change that `update` attempts
 * allowed  the users who may perform each operation; everyone else is denied
 * allowedWhenInactive  the same, once the accounts are deleted or suspended
 */
export const ACCESS_TABLE = [
  ...["wholesaler", "buyer", "reviewer"].map(buildProfileRow),
  buildDraftRow("wholesaler", "dealDrafts/new"),
  buildDraftRow("deniedBuyer", "applicationDrafts/deniedBuyer"),
  buildDraftRow("reviewer", "reviewDrafts/submitted"),
  {
    path: "users/buyer/files/statement.pdf",
    fields: { key: "funds/buyer/statement.pdf" },
    update: { key: "funds/buyer/statement.pdf" },
    allowed: { create: ["buyer"], update: ["buyer"] },
  },
  {
    path: "buyerQualifications/deniedBuyer",
    fields: { userId: "deniedBuyer", status: "denied" },
    update: { status: "approved" },
    allowed: { get: ["deniedBuyer", ...REVIEWERS], list: REVIEWERS },
  },
  buildDealRow("live", APPROVED_BUYERS),
  ...HIDDEN_STATUSES.map((status) => buildDealRow(status, [])),
  {
    path: "deals/live/events/1",
    allowed: allowReads("wholesaler", ...REVIEWERS),
  },
  {
    path: "conversations/live",
    fields: { wholesalerId: "wholesaler" },
    where: [["wholesalerId", "==", "wholesaler"]],
    allowed: { get: ["wholesaler", ...REVIEWERS], list: ["wholesaler"] },
  },
  {
    path: "conversations/live/messages/1",
    allowed: allowReads("wholesaler", ...REVIEWERS),
  },
  { path: "reviews/live", allowed: allowReads(...REVIEWERS) },
  { path: "reviews/live/notes/1", allowed: allowReads(...REVIEWERS) },
  { path: "reviewTallies/2027-01-08", allowed: allowReads(...REVIEWERS) },
  ...buildListingRows("live", APPROVED_BUYERS),
  ...buildListingRows("under_contract", []),
  {
    path: "damageReports/live/earlierVersions/1",
    allowed: allowReads(...REVIEWERS),
  },
  {
    path: "reportViews/live_buyer",
    fields: { dealId: "live", buyerId: "buyer", reportVersion: 2 },
    where: [["buyerId", "==", "buyer"]],
    update: { viewedAt: serverTimestamp() },
    allowed: { get: ["buyer"], create: ["buyer"], update: ["buyer"] },
  },
  {
    path: "showings/1",
    fields: { dealId: "live", buyerId: "buyer", status: "booked" },
    where: [["buyerId", "==", "buyer"]],
    update: { status: "cancelled" },
    allowed: {
      ...allowReads("buyer", ...REVIEWERS),
      listUnfiltered: REVIEWERS,
    },
  },
  {
    path: "offers/live_buyer",
    fields: {
      dealId: "live",
      buyerId: "buyer",
      wholesalerId: "wholesaler",
      chosenBy: null,
    },
    where: [["buyerId", "==", "buyer"]],
    update: { chosenBy: "reviewer" },
    allowed: {
      ...allowReads("buyer", ...REVIEWERS),
      listUnfiltered: REVIEWERS,
    },
  },
  {
    path: "complaints/live_buyer",
    fields: { dealId: "live", buyerId: "buyer" },
    allowed: allowReads(...REVIEWERS),
  },
  {
    path: "savedCriteria/1",
    fields: { buyerId: "buyer", notify: true },
    where: [["buyerId", "==", "buyer"]],
    update: { notify: false },
    allowed: { ...allowReads("buyer"), delete: ["buyer"] },
  },
  {
    path: "notifications/1",
    fields: { userId: "wholesaler", read: false },
    where: [["userId", "==", "wholesaler"]],
    update: { read: true },
    allowed: { ...allowReads("wholesaler"), update: ["wholesaler"] },
  },
  {
    path: "settings/app",
    allowed: { get: ["signedOut", "noRole", ...Object.keys(USERS)] },
    allowedWhenInactive: {
      get: ["wholesaler", "deniedBuyer", "buyer", "reviewer"],
    },
  },
  {
    path: "heartbeat/1",
    allowed: { list: ["signedOut", "noRole", ...Object.keys(USERS)] },
    allowedWhenInactive: {
      list: ["wholesaler", "deniedBuyer", "buyer", "reviewer"],
    },
  },
  { path: "settings/review", allowed: { get: Object.keys(USERS) } },
  ...SERVER_ONLY_PATHS.map((path) => ({ path })),
].map((row) => ({
  fields: { value: 1 },
  update: { value: 2 },
  allowed: {},
  allowedWhenInactive: {},
  ...row,
}));
