import fs from "node:fs";
import { FEED_SORTS, NO_CRITERIA } from "@gablemark/domain";
import * as accounts from "../../services/AccountService.js";
import * as appSettings from "../../services/AppSettingsService.js";
import * as conversations from "../../services/ConversationService.js";
import * as deals from "../../services/DealService.js";
import * as feed from "../../services/FeedService.js";
import * as inbox from "../../services/InboxService.js";
import * as offers from "../../services/OfferService.js";
import * as reviews from "../../services/ReviewService.js";
import * as showings from "../../services/ShowingService.js";
import * as valuations from "../../services/ValuationService.js";
import { buildCriteria } from "../support/server/index.js";
import { buildDeal, buildProfiles, USERS } from "./fixtures.js";
import { isAllowed, setUpRulesProject } from "./rulesProject.js";

// Running each query also registers it for the index check after the test run.

const { getBackend, writeDocuments } = setUpRulesProject();

const SERVICES = {
  ...accounts,
  ...appSettings,
  ...conversations,
  ...deals,
  ...feed,
  ...inbox,
  ...offers,
  ...reviews,
  ...showings,
  ...valuations,
};

const NOW = Date.parse("2027-01-08T12:00:00Z");

const EVERY_FILTER = buildCriteria({
  minPrice: 50_000,
  maxPrice: 200_000,
  propertyTypes: ["single_family", "condo"],
  minBeds: 2,
  maxRepairs: 60_000,
  minSpread: 10_000,
});

const buildSharedQueries = (uid) => [
  ["buildUserQuery", uid],
  ["buildInboxQuery", uid],
  ["buildUnreadQuery", uid],
  ["buildReviewPolicyQuery"],
  ["buildAppSettingsQuery"],
];

/** For each user, the name and arguments of each query that their screens read. */
const QUERIES = {
  wholesaler: [
    ...buildSharedQueries("wholesaler"),
    ["buildTakenSlotsQuery", "live", NOW],
    ["buildDealQuery", "live"],
    ["buildTimelineQuery", "live"],
    ["buildConversationQuery", "live"],
    ["buildMessagesQuery", "live"],
    ["buildMessagesWithFilesQuery", "live"],
    ["buildUnreadConversationsQuery", "wholesaler"],
    ["buildAwaitedConversationsQuery", "wholesaler"],
    ["buildOwnDealsQuery", "wholesaler"],
    ["buildOwnDealsByStatusQuery", "wholesaler", "submitted"],
    ["buildOwnDealsAtAddressQuery", "wholesaler", "43215|418 alder st"],
    ["buildOwnClosingDealsQuery", "wholesaler", "2027-01-11"],
    ["buildDealsToFixQuery", "wholesaler"],
  ],
  pendingBuyer: [
    ...buildSharedQueries("pendingBuyer"),
    ["buildQualificationQuery", "pendingBuyer"],
  ],
  buyer: [
    ...buildSharedQueries("buyer"),
    ...Object.keys(FEED_SORTS).flatMap((sort) => [
      ["buildFeedQuery", NO_CRITERIA, sort],
      ["buildFeedQuery", EVERY_FILTER, sort],
    ]),
    ["buildQualificationQuery", "buyer"],
    ["buildSavedSearchesQuery", "buyer"],
    ["buildOwnOfferQuery", "live", "buyer"],
    ["buildOwnPastOffersQuery", "buyer"],
    ["buildOwnActiveOffersQuery", "buyer"],
    ["buildDealQuery", "live"],
    ["buildReportQuery", "live"],
    ["buildValuationQuery", "live"],
    ["buildReportViewQuery", "live", "buyer"],
    ["buildBookableWindowsQuery", "live", NOW],
    ["buildTakenSlotsQuery", "live", NOW],
    ["buildShowingQuery", "1"],
    ["buildOwnShowingsQuery", "buyer"],
    ["buildUpcomingShowingsQuery", "buyer", NOW],
  ],
  reviewer: [
    ...buildSharedQueries("reviewer"),
    ...["all", "overdue", "closingSoon", "resubmitted", "mine"].map(
      (filter) => [
        "buildQueueQuery",
        filter,
        { uid: "reviewer", now: NOW, today: "2027-01-08" },
      ],
    ),
    ["buildUnansweredQuery"],
    ["buildOwnDealsQuery", "wholesaler"],
    ["buildUserQuery", "buyer"],
    ["buildApplicationsQuery", "pending"],
    ["buildApplicationsQuery", "approved"],
    ["buildDealOffersQuery", "live"],
    ["buildComplaintsQuery", "live"],
    ["buildDealQuery", "live"],
    ["buildTimelineQuery", "live"],
    ["buildDealsByStatusQuery", "fell_through"],
    ["buildDealsByStatusQuery", "sold"],
    ["buildReportQuery", "live"],
    ["buildLatestTransitionQuery"],
    ["buildReviewQuery", "live"],
    ["buildNotesQuery", "live"],
    ["buildEarlierReportsQuery", "live"],
    ["buildReviewCountersQuery", NOW],
    ["buildWindowsQuery", "live", NOW],
    ["buildTakenSlotsQuery", "live", NOW],
    ["buildBookedShowingsQuery", null, NOW],
    ["buildBookedShowingsQuery", "live", NOW],
    ["buildUnmarkedShowingsQuery", null, NOW],
    ["buildUnmarkedShowingsQuery", "live", NOW],
    ["buildClosedShowingsQuery"],
    ["buildClosedShowingsQuery", "live"],
    ["buildAccessReadsQuery", "live"],
    ["buildBookableWindowsQuery", "live", NOW],
    ["buildDealsWithoutTimesQuery", NOW],
  ],
};

const CASES = Object.entries(QUERIES).flatMap(([userName, queries]) =>
  queries.map(([builderName, ...args]) => ({ userName, builderName, args })),
);

beforeAll(() =>
  writeDocuments({
    ...buildProfiles(),
    "deals/live": buildDeal("live"),
    "showings/1": { buyerId: "buyer" },
  }),
);

test.each(CASES)(
  "$userName can read $builderName",
  async ({ userName, builderName, args }) => {
    const backend = getBackend(USERS[userName]);
    const query = SERVICES[builderName](...args);
    const request = query.doc
      ? backend.read(query.doc)
      : Promise.all([backend.list(query), backend.count(query)]);
    expect(await isAllowed(request)).toBe(true);
  },
);

test("QUERIES covers every query builder that services/ exports", () => {
  const code = fs
    .readdirSync("services")
    .map((file) => fs.readFileSync(`services/${file}`, "utf8"))
    .join("\n");
  const exported = code.match(/(?<=export (const|function) )build\w+Query\b/g);
  const covered = CASES.map(({ builderName }) => builderName);
  expect(new Set(covered)).toEqual(new Set(exported));
});
