import { suspendUser } from "../../../functions/accounts/closing.js";
import {
  buildApplication,
  buildMediaKey,
  createUser,
  getDocument,
  listDocuments,
} from "../../support/server/index.js";
import { expectActionError, getOutcome } from "../helpers.js";
import { getProfile, setUpServer } from "./helpers.js";

const APPROVAL = { status: "approved" };
const DENIAL = { status: "denied", explanation: "The letter is unsigned." };

const server = setUpServer();
let buyer;
let reviewer;

beforeAll(async () => {
  reviewer = await createUser(server, "reviewer");
});

beforeEach(async () => {
  buyer = await createUser(server, "buyer");
});

const sendApplication = (overrides) =>
  server.callAction(
    buyer,
    "accounts.apply",
    buildApplication(buyer, overrides),
  );

const sendDecision = (decision, options) =>
  server.callAction(
    reviewer,
    "accounts.decideBuyer",
    { buyerId: buyer.uid, round: 1, ...decision },
    options,
  );

const getQualification = () =>
  getDocument(server, `buyerQualifications/${buyer.uid}`);

const getBuyerStatus = async () =>
  (await getProfile(server, buyer)).buyerStatus;

const listNotifications = () =>
  listDocuments(server, "notifications", { userId: buyer.uid });

describe("applying", () => {
  test("stores a pending application", async () => {
    const key = buildMediaKey(buyer, "funds");
    await sendApplication({ documents: [{ key, name: "letter.pdf" }] });
    expect(await getQualification()).toMatchObject({
      status: "pending",
      fundsType: "cash",
      maxPurchase: 250_000,
      markets: ["Columbus, OH"],
      documentKeys: [key],
      round: 1,
      submittedAt: server.now,
    });
    expect(await getBuyerStatus()).toBe("pending");
  });

  test("deletes the draft", async () => {
    const path = `users/${buyer.uid}/applicationDrafts/${buyer.uid}`;
    await server.db.doc(path).set({ values: "{}" });
    await sendApplication();
    expect(await getDocument(server, path)).toBeNull();
  });

  test("refuses another user's document", async () => {
    const key = buildMediaKey({ uid: "other" }, "funds");
    await expectActionError(
      sendApplication({ documents: [{ key, name: "letter.pdf" }] }),
      "foreign_file",
    );
  });

  test("refuses a photo key, which is not private", async () => {
    const key = buildMediaKey(buyer, "photo");
    await expectActionError(
      sendApplication({ documents: [{ key, name: "letter.jpg" }] }),
      "invalid_input",
    );
  });

  test("is refused while an application is pending", async () => {
    await sendApplication();
    await expectActionError(sendApplication(), "application_open");
  });

  test("is refused after an approval", async () => {
    await sendApplication();
    await sendDecision(APPROVAL);
    await expectActionError(sendApplication(), "application_open");
  });
});

test("a buyer who has not applied cannot be approved", () =>
  expectActionError(sendDecision(APPROVAL), "not_found"));

describe("deciding", () => {
  beforeEach(() => sendApplication());

  test.each([APPROVAL, DENIAL])("records $status", async (decision) => {
    await sendDecision(decision);
    expect(await getQualification()).toMatchObject({
      ...decision,
      decidedBy: reviewer.uid,
      decidedAt: server.now,
    });
    expect(await getBuyerStatus()).toBe(decision.status);
  });

  test("a denial notifies the buyer of the reason", async () => {
    await sendDecision(DENIAL);
    expect(await listNotifications()).toMatchObject([
      {
        kind: "qualification_decided",
        body: expect.stringContaining(DENIAL.explanation),
      },
    ]);
  });

  test("a denial requires a reason", () =>
    expectActionError(
      sendDecision({ ...DENIAL, explanation: " " }),
      "invalid_input",
    ));

  test("a repeated request notifies once", async () => {
    await sendDecision(APPROVAL, { requestId: buyer.uid });
    await sendDecision(APPROVAL, { requestId: buyer.uid });
    expect(await listNotifications()).toHaveLength(1);
  });

  test("one of two parallel decisions wins", async () => {
    const decisions = [APPROVAL, DENIAL];
    const outcomes = await Promise.all(
      decisions.map((decision) => getOutcome(sendDecision(decision))),
    );
    expect(outcomes.toSorted()).toEqual(["application_decided", "ok"]);
    expect(await getBuyerStatus()).toBe(
      decisions[outcomes.indexOf("ok")].status,
    );
  });

  test("a suspended buyer cannot be approved", async () => {
    await suspendUser(server, buyer.uid);
    await expectActionError(sendDecision(APPROVAL), "not_found");
  });
});

describe("reapplying after a denial", () => {
  beforeEach(async () => {
    await sendApplication();
    await sendDecision(DENIAL);
    await sendApplication({ fundsType: "lender" });
  });

  test("opens a second round without the earlier decision", async () => {
    expect(await getQualification()).toMatchObject({
      status: "pending",
      fundsType: "lender",
      round: 2,
      explanation: null,
      decidedBy: null,
    });
  });

  test("refuses a decision on the first round", () =>
    expectActionError(sendDecision(APPROVAL), "application_decided"));

  test("can be approved", async () => {
    await sendDecision({ ...APPROVAL, round: 2 });
    expect(await getBuyerStatus()).toBe("approved");
  });
});
