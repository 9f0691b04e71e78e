import { followUpDealEvent } from "../../../functions/deals/followUp.js";
import {
  buildDealContent,
  buildMediaKey,
  createUser,
  getDocument,
  getOwner,
  submitDeal,
} from "../../support/server/index.js";
import {
  expectActionError,
  getLastEvent,
  getReview,
  NOW,
  startServer,
} from "../helpers.js";

let server, wholesaler;

beforeEach(async () => {
  server = startServer();
  wholesaler = await createUser(server, "wholesaler");
});

const submitContent = (content) => submitDeal(server, { wholesaler, content });

test("a submission stores the time, the property's zone and the spread on the wholesaler's estimates", async () => {
  expect(await submitContent({})).toMatchObject({
    wholesalerId: wholesaler.uid,
    round: 1,
    submittedAt: NOW,
    timeZone: "America/New_York",
    spread: 70_000,
  });
});

test("private fields are in the timeline and not in the deal that buyers will read", async () => {
  const privateFields = {
    contractPrice: 125_000,
    accessNote: "Call the seller first.",
    comps: [
      {
        address: "12 Oak Street",
        price: 210_000,
        sqft: 1_400,
        miles: 0.4,
        soldOn: "2026-11-02",
      },
    ],
    documents: [
      {
        key: buildMediaKey(wholesaler, "paper"),
        name: "contract.pdf",
        kind: "contract",
      },
    ],
  };

  const deal = await submitContent(privateFields);

  expect((await getLastEvent(server, deal)).content).toMatchObject(
    privateFields,
  );
  for (const field of Object.keys(privateFields))
    expect(deal).not.toHaveProperty(field);
});

test("submitting deletes the server copy of the draft", async () => {
  const draftPath = `users/${wholesaler.uid}/dealDrafts/deal-1`;
  await server.db.doc(draftPath).set({ values: "{}", round: 0, savedAt: NOW });

  await server.callAction(wholesaler, "deals.submit", {
    dealId: "deal-1",
    content: buildDealContent(wholesaler),
  });

  expect(await getDocument(server, draftPath)).toBeNull();
});

test("land is stored with zero beds, so that range filters keep it", async () => {
  expect(await submitContent({ propertyType: "land" })).toMatchObject({
    beds: 0,
    baths: 0,
    yearBuilt: null,
  });
});

test.each([
  ["the open ocean", { lat: 30, lng: -50 }],
  ["the North Pole", { lat: 90, lng: 0 }],
  ["the date line", { lat: -90, lng: 180 }],
])("a pin dropped on %s still submits", async (_, position) => {
  expect(await submitContent(position)).toMatchObject({ status: "submitted" });
});

test("another user's photo is refused", async () => {
  const { photos } = buildDealContent({ uid: "someone-else" });

  await expectActionError(submitContent({ photos }), "foreign_file");
});

test("a closing date that has passed in every time zone is refused", async () => {
  await expectActionError(
    submitContent({ closingDate: "2027-01-10" }),
    "closing_passed",
  );
});

test("a closing date of today in Hawaii passes after midnight UTC", async () => {
  server.setClock(Date.parse("2027-01-12T09:00:00Z"));

  expect(await submitContent({ closingDate: "2027-01-11" })).toMatchObject({
    status: "submitted",
  });
});

test("a year built in the future is refused", async () => {
  await expect(submitContent({ yearBuilt: 2028 })).rejects.toMatchObject({
    reason: "invalid_input",
    details: { field: "yearBuilt" },
  });
});

describe("the duplicate flag", () => {
  async function isFlagged(content) {
    const deal = await submitContent(content);
    await followUpDealEvent(server, deal.id, await getLastEvent(server, deal));
    return (await getReview(server, deal)).isDuplicate;
  }

  test("is set for another spelling of an active address", async () => {
    await submitDeal(server, {
      content: { address: "418 North Alder Street" },
    });

    expect(await isFlagged({ address: "418 n. alder st" })).toBe(true);
  });

  test("is not set for another unit", async () => {
    await submitDeal(server, {
      content: { address: "418 Alder Street Unit 1" },
    });

    expect(await isFlagged({ address: "418 Alder Street Unit 2" })).toBe(false);
  });

  test("is not set once the other deal is withdrawn", async () => {
    const other = await submitDeal(server);
    await server.callAction(getOwner(other), "deals.withdraw", {
      dealId: other.id,
    });

    expect(await isFlagged({ address: other.address })).toBe(false);
  });
});
