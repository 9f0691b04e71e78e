import { NOTIFICATION_KINDS } from "@gablemark/domain";
import { getDestination, toTab } from "../../../utils/destinations";

const dealId = "deal-1";
const showingId = "showing-1";

const CASES = [
  ["deal_accepted", "wholesaler", ["DealDetail", { dealId }]],
  ["deal_rejected", "wholesaler", ["DealDetail", { dealId }]],
  ["deal_reported", "reviewer", ["DealRecord", { dealId }]],
  ["deal_status_changed", "wholesaler", ["DealDetail", { dealId }]],
  ["closing_reminder", "wholesaler", ["DealDetail", { dealId }]],
  ["offer_invited", "buyer", ["MakeOffer", { dealId }]],
  ["offer_received", "wholesaler", ["DealDetail", { dealId }]],
  ["offer_received", "reviewer", ["DealOffers", { dealId }]],
  ["offer_updated", "buyer", ["Offer", { dealId }]],
  ["new_message", "wholesaler", ["Conversation", { dealId }]],
  ["new_message", "reviewer", ["Conversation", { dealId }]],
  ["new_match", "buyer", ["DealView", { dealId }]],
  ["showing_booked", "buyer", ["Showing", { showingId }]],
  ["showing_booked", "reviewer", ["DealCalendar", { dealId }]],
  ["showing_booked", "wholesaler", ["DealDetail", { dealId }]],
  ["showing_moved", "buyer", ["Showing", { showingId }]],
  ["showing_moved", "reviewer", ["DealCalendar", { dealId }]],
  ["showing_moved", "wholesaler", ["DealDetail", { dealId }]],
  ["access_changed", "buyer", ["Showing", { showingId }]],
  ["showing_cancelled", "wholesaler", ["DealDetail", { dealId }]],
  ["showing_cancelled", "buyer", ["Showing", { showingId }]],
  ["showing_cancelled", "reviewer", ["DealCalendar", { dealId }]],
  ["showing_reminder", "buyer", ["Showing", { showingId }]],
  ["qualification_decided", "buyer", toTab("Feed")],
  ["report_corrected", "wholesaler", ["DealDetail", { dealId }]],
  ["report_corrected", "buyer", ["DamageReport", { dealId }]],
  ["review_due", "reviewer", ["ReviewDeal", { dealId }]],
];

test.each(CASES)("%s for a %s opens %j", (kind, role, expected) => {
  expect(getDestination({ kind, dealId, showingId }, role)).toEqual(expected);
});

test("the cases cover every kind for every role that receives it", () => {
  const expected = Object.entries(NOTIFICATION_KINDS).flatMap(
    ([kind, { roles }]) => roles.map((role) => `${kind} ${role}`),
  );
  expect(CASES.map(([kind, role]) => `${kind} ${role}`).sort()).toEqual(
    expected.sort(),
  );
});

test("a showing's push, which has no showingId, opens My Showings", () => {
  expect(getDestination({ kind: "showing_reminder", dealId }, "buyer")).toEqual(
    toTab("MyShowings"),
  );
});

test("a denial opens the applicant's Deals tab, which gives the reason", () => {
  expect(
    getDestination(
      { kind: "qualification_decided", dealId: null },
      "applicant",
    ),
  ).toEqual(toTab("Feed"));
});
