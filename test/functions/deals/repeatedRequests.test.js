import {
  addWindow,
  buildAdvice,
  buildDealContent,
  buildReport,
  buildSlotInput,
  createApprovedBuyer,
  createLiveDeal,
  createUser,
  getDeal,
  getOwner,
  listDocuments,
  submitDeal,
  viewReport,
} from "../../support/server/index.js";
import {
  expectActionError,
  listEvents,
  listNotifications,
  startServer,
} from "../helpers.js";

let server;

beforeEach(() => {
  server = startServer();
});

const callWithFixedId = (user, name, input) =>
  server.callAction(user, name, input, { requestId: "request-1" });

test("a repeated submission returns the first result and adds no event", async () => {
  const wholesaler = await createUser(server, "wholesaler");
  const input = { dealId: "deal-1", content: buildDealContent(wholesaler) };
  const firstResult = await callWithFixedId(wholesaler, "deals.submit", input);

  expect(await callWithFixedId(wholesaler, "deals.submit", input)).toEqual(
    firstResult,
  );
  expect(await listEvents(server, { id: "deal-1" })).toHaveLength(1);
});

test.each([
  ["reviews.accept", "deal_accepted", { report: buildReport() }],
  ["reviews.reject", "deal_rejected", { advice: buildAdvice() }],
])(
  "a repeated %s makes one event and one %s notification",
  async (name, kind, fields) => {
    const reviewer = await createUser(server, "reviewer");
    const deal = await submitDeal(server);
    const input = { dealId: deal.id, version: deal.version, ...fields };
    const firstResult = await callWithFixedId(reviewer, name, input);

    expect(await callWithFixedId(reviewer, name, input)).toEqual(firstResult);
    expect(await listEvents(server, deal)).toHaveLength(2);
    expect(await listNotifications(server, kind)).toHaveLength(1);
  },
);

test("a double tap on Book answers both requests with one showing", async () => {
  const window = await addWindow(server, await createLiveDeal(server));
  const buyer = await createApprovedBuyer(server);
  await viewReport(server, buyer, window.dealId);
  const sendBooking = () =>
    callWithFixedId(buyer, "showings.book", buildSlotInput(window));

  const [firstResult, secondResult] = await Promise.all([
    sendBooking(),
    sendBooking(),
  ]);

  expect(secondResult).toEqual(firstResult);
  expect(await listDocuments(server, "showings")).toHaveLength(1);
});

test("a refused request succeeds under the same id once its cause is gone", async () => {
  const window = await addWindow(server, await createLiveDeal(server));
  const buyer = await createApprovedBuyer(server);
  const sendBooking = () =>
    callWithFixedId(buyer, "showings.book", buildSlotInput(window));
  await expectActionError(sendBooking(), "report_unread");

  await viewReport(server, buyer, window.dealId);

  expect(await sendBooking()).toEqual({ showingId: expect.any(String) });
});

test("a request id that is reused with other input is refused", async () => {
  const reviewer = await createUser(server, "reviewer");
  const { id: dealId } = await submitDeal(server);
  const addNote = (text) =>
    callWithFixedId(reviewer, "reviews.addNote", { dealId, text });
  await addNote("Called the seller.");

  await expectActionError(
    addNote("Called the title company."),
    "request_reused",
  );
});

test("two users may use the same request id", async () => {
  const first = await submitDeal(server);
  const second = await submitDeal(server);

  await callWithFixedId(getOwner(first), "deals.withdraw", {
    dealId: first.id,
  });
  await callWithFixedId(getOwner(second), "deals.withdraw", {
    dealId: second.id,
  });

  expect(await getDeal(server, second)).toMatchObject({ status: "withdrawn" });
});
