import { recordReportView } from "../../services/FeedService.js";
import { buildDeal, buildProfiles, USERS } from "./fixtures.js";
import { isAllowed, setUpRulesProject } from "./rulesProject.js";

const { getBackend, writeDocuments } = setUpRulesProject();

const buildOffer = (buyerId, chosenBy) => ({
  dealId: "signed",
  buyerId,
  wholesalerId: "wholesaler",
  chosenBy,
});

beforeAll(() =>
  writeDocuments({
    ...buildProfiles(),
    "deals/signed": buildDeal("under_contract"),
    "deals/signed/events/1": { content: { contractPrice: 90_000 } },
    "damageReports/signed": { dealId: "signed" },
    "offers/signed_buyer": buildOffer("buyer", "reviewer"),
    "offers/signed_otherBuyer": buildOffer("otherBuyer", null),
    "offers/signed_deniedBuyer": buildOffer("deniedBuyer", "reviewer"),
  }),
);

const canRead = (userName, path) =>
  isAllowed(getBackend(USERS[userName]).read(path));

describe.each(["deals/signed", "damageReports/signed", "valuations/signed"])(
  "%s",
  (path) => {
    test("stays readable by the chosen buyer", async () => {
      expect(await canRead("buyer", path)).toBe(true);
    });

    test("is closed to a buyer whose offer lapsed", async () => {
      expect(await canRead("otherBuyer", path)).toBe(false);
    });

    test("is closed to a chosen buyer who is no longer approved", async () => {
      expect(await canRead("deniedBuyer", path)).toBe(false);
    });
  },
);

test.each([
  ["buyer", true],
  ["otherBuyer", false],
])(
  "%s recording a report view under contract is allowed: %s",
  async (userName, expected) => {
    const request = recordReportView(getBackend(USERS[userName]), {
      dealId: "signed",
      buyerId: userName,
      reportVersion: buildDeal("under_contract").reportVersion,
    });
    expect(await isAllowed(request)).toBe(expected);
  },
);

test.each([
  "deals/signed/events/1",
  "offers/signed_otherBuyer",
  "offers/missing_otherBuyer",
  "users/reviewer",
])("the chosen buyer can't read %s", async (path) => {
  expect(await canRead("buyer", path)).toBe(false);
});

test.each([
  ["buyer", "dealId", "signed"],
  ["wholesaler", "dealId", "signed"],
  ["wholesaler", "wholesalerId", "wholesaler"],
])("a %s can't list offers by %s", async (userName, field, value) => {
  const request = getBackend(USERS[userName]).list({
    collection: "offers",
    where: [[field, "==", value]],
  });
  expect(await isAllowed(request)).toBe(false);
});
