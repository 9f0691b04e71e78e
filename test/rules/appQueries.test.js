import fs from "node:fs";
import { FEED_SORTS, NO_CRITERIA } from "@gablemark/domain";
import * as accounts from "../../services/AccountService.js";
import * as deals from "../../services/DealService.js";
import * as feed from "../../services/FeedService.js";
import * as inbox from "../../services/InboxService.js";
import * as reviews from "../../services/ReviewService.js";
import * as showings from "../../services/ShowingService.js";
import { buildCriteria } from "../support/server/index.js";
import { buildDeal, buildProfiles, USERS } from "./fixtures.js";
import { isAllowed, setUpRulesProject } from "./rulesProject.js";

// Running each query also registers it for the index check after the test run.

const { getBackend, writeDocuments } = setUpRulesProject();

const SERVICES = {
  ...accounts,
  ...deals,
  ...feed,
  ...inbox,
  ...reviews,
  ...showings,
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
  ["userSource", uid],
  ["inboxSource", uid],
  ["unreadSource", uid],
  ["standardSource"],
];

/** For each user, the name and arguments of each source that their screens read. */
const QUERIES = {
  wholesaler: [
    ...buildSharedQueries("wholesaler"),
    ["dealSource", "live"],
    ["timelineSource", "live"],
    ["ownDealsSource", "wholesaler"],
    ["ownDealsInSource", "wholesaler", "submitted"],
    ["dealsToFixSource", "wholesaler"],
  ],
  pendingBuyer: [
    ...buildSharedQueries("pendingBuyer"),
    ["qualificationSource", "pendingBuyer"],
  ],
  buyer: [
    ...buildSharedQueries("buyer"),
    ...Object.keys(FEED_SORTS).flatMap((sort) => [
      ["feedSource", NO_CRITERIA, sort],
      ["feedSource", EVERY_FILTER, sort],
    ]),
    ["qualificationSource", "buyer"],
    ["savedSearchesSource", "buyer"],
    ["dealSource", "live"],
    ["reportSource", "live"],
    ["reportViewSource", "live", "buyer"],
    ["windowsSource", "live", NOW],
    ["takenSlotsSource", "live", NOW],
    ["showingSource", "1"],
    ["ownShowingsSource", "buyer"],
    ["upcomingShowingsSource", "buyer", NOW],
  ],
  reviewer: [
    ...buildSharedQueries("reviewer"),
    ...["all", "overdue", "resubmitted", "mine"].map((filter) => [
      "queueSource",
      filter,
      { uid: "reviewer", now: NOW },
    ]),
    ["userSource", "buyer"],
    ["applicantsSource"],
    ["dealSource", "live"],
    ["timelineSource", "live"],
    ["dealsByStatusSource", "sold"],
    ["reportSource", "live"],
    ["latestMoveSource"],
    ["reviewSource", "live"],
    ["notesSource", "live"],
    ["talliesSource", NOW],
    ["windowsSource", "live", NOW],
    ["takenSlotsSource", "live", NOW],
    ["bookedShowingsSource"],
    ["bookedShowingsSource", "live"],
    ["closedShowingsSource"],
    ["closedShowingsSource", "live"],
    ["dealsWithoutTimesSource", NOW],
  ],
};

const CASES = Object.entries(QUERIES).flatMap(([userName, queries]) =>
  queries.map(([sourceName, ...args]) => ({ userName, sourceName, args })),
);

beforeAll(() =>
  writeDocuments({
    ...buildProfiles(),
    "deals/live": buildDeal("live"),
    "showings/1": { buyerId: "buyer" },
  }),
);

test.each(CASES)(
  "$userName can read $sourceName",
  async ({ userName, sourceName, args }) => {
    const backend = getBackend(USERS[userName]);
    const source = SERVICES[sourceName](...args);
    const request = source.doc
      ? backend.read(source.doc)
      : Promise.all([backend.list(source), backend.count(source)]);
    expect(await isAllowed(request)).toBe(true);
  },
);

test("QUERIES covers every source that services/ exports", () => {
  const code = fs
    .readdirSync("services")
    .map((file) => fs.readFileSync(`services/${file}`, "utf8"))
    .join("\n");
  const exported = code.match(/(?<=export (const|function) )\w+Source\b/g);
  const covered = CASES.map(({ sourceName }) => sourceName);
  expect(new Set(covered)).toEqual(new Set(exported));
});
