import { storedKeys } from "@gablemark/domain";
import {
  acceptDeal,
  addWindow,
  bookShowing,
  buildApplication,
  buildMediaKey,
  createId,
  createLiveDeal,
  createUser,
  getReviewer,
  rejectDeal,
  resubmitDeal,
  saveSearch,
  submitDeal,
} from "../../support/server/index.js";
import {
  dumpDatabase,
  findPathsContaining,
} from "../../support/stack/dumpDatabase.js";
import {
  call,
  listFiles,
  PROJECT_ID,
  putFile,
  sessionFor,
  signInByCode,
  urlOf,
} from "../../support/stack/index.js";
import { getProfile, setUpServer } from "./helpers.js";

// These use the stack's own project, for real ID tokens and the dev file store.
const server = setUpServer({ projectId: PROJECT_ID, now: null });

async function uploadFile(owner, kind) {
  const key = buildMediaKey(owner, kind);
  for (const storedKey of storedKeys(key)) await putFile(storedKey, "content");
  return key;
}

const saveDraft = (user, collection, values, draftId = user.uid) =>
  server.db
    .doc(`users/${user.uid}/${collection}/${draftId}`)
    .set({ values: JSON.stringify(values), round: 0, savedAt: 1 });

const formatContact = ({ name, phone, email }) => `${name} ${phone} ${email}`;

// Each of these enters the user's contact details wherever their role can, and
// returns the keys of the files that must outlive the account.

async function addWholesalerHistory(wholesaler) {
  const text = formatContact(wholesaler);
  const photoKeys = await Promise.all(
    [1, 2, 3].map(() => uploadFile(wholesaler, "photo")),
  );
  const document = {
    key: await uploadFile(wholesaler, "paper"),
    name: `${wholesaler.name}.pdf`,
    kind: "contract",
  };
  let deal = await submitDeal(server, {
    wholesaler,
    content: {
      notes: text,
      accessNote: text,
      photos: photoKeys.map((key) => ({ key })),
      documents: [document],
    },
  });
  const item = { reason: "title" };
  deal = await rejectDeal(server, deal, { advice: { items: [item] } });
  const reply = { text, disagrees: true };
  deal = await resubmitDeal(server, deal, {
    content: { documents: [] },
    replies: { general: reply, [item.reason]: reply },
  });
  deal = await acceptDeal(server, deal);
  await server.callAction(getReviewer(deal), "showings.setAccess", {
    dealId: deal.id,
    instructions: text,
  });
  await saveDraft(wholesaler, "dealDrafts", {
    text,
    photoKeys: [photoKeys[0], await uploadFile(wholesaler, "photo")],
  });
  return [];
}

async function addBuyerHistory(buyer) {
  const reviewer = await createUser(server, "reviewer");
  const decisions = [
    { round: 1, status: "denied", explanation: `${buyer.name} did not sign.` },
    { round: 2, status: "approved" },
  ];
  for (const decision of decisions) {
    const unusedKey = await uploadFile(buyer, "funds");
    await saveDraft(buyer, "applicationDrafts", { unusedKey });
    const key = await uploadFile(buyer, "funds");
    await server.callAction(
      buyer,
      "accounts.apply",
      buildApplication(buyer, { documents: [{ key, name: buyer.name }] }),
    );
    await server.callAction(reviewer, "accounts.decideBuyer", {
      buyerId: buyer.uid,
      ...decision,
    });
  }
  const deal = await createLiveDeal(server, { reviewer });
  await bookShowing(server, buyer, await addWindow(server, deal));
  await saveSearch(server, buyer, { label: buyer.name, notify: false });
  return [];
}

async function addReviewerHistory(reviewer) {
  const photoKeys = [await uploadFile(reviewer, "photo")];
  const deal = await createLiveDeal(server, {
    reviewer,
    report: { items: [{ system: "roof", rating: 2, cost: 9_000, photoKeys }] },
  });
  await saveDraft(
    reviewer,
    "reviewDrafts",
    {
      text: formatContact(reviewer),
      photoKeys,
    },
    deal.id,
  );
  return photoKeys;
}

describe.each([
  ["wholesaler", "+16145550171", addWholesalerHistory],
  ["buyer", "+16145550172", addBuyerHistory],
  ["reviewer", "+16145550173", addReviewerHistory],
])("after a %s deletes their account", (role, phone, addHistory) => {
  let user;
  let oldSession;
  let sharedKeys;
  let dump;

  beforeAll(async () => {
    user = await createUser(server, role, { name: createId("Name"), phone });
    sharedKeys = await addHistory(user);
    oldSession = await sessionFor(user.email);
    await call(oldSession, "accounts", {
      action: "deleteAccount",
      input: { confirmsLastReviewer: true },
    });
    dump = await dumpDatabase(server);
  });

  const fetchWithOldToken = (url, method) =>
    fetch(url, {
      method,
      headers: { Authorization: `Bearer ${oldSession.idToken}` },
    });

  const registerUser = (session) =>
    call(session, "accounts", {
      action: "register",
      input: { role: "buyer", name: "Dana Marsh", phone: "6145550142" },
    });

  test.each(["name", "phone", "email"])("no document holds the %s", (field) => {
    expect(findPathsContaining(dump, user[field])).toEqual([]);
  });

  test.each(["funds", "paper"])("no document holds a %s key", (kind) => {
    expect(findPathsContaining(dump, `${kind}/${user.uid}/`)).toEqual([]);
  });

  test("drafts, the application, searches and notifications are gone", () => {
    const remaining = findPathsContaining(dump, user.uid).filter((path) =>
      /Drafts\/|^(buyerQualifications|savedCriteria|notifications)\//.test(
        path,
      ),
    );
    expect(remaining).toEqual([]);
  });

  test("the file store keeps only the photos of published reports", async () => {
    const remaining = (await listFiles()).filter((key) =>
      key.includes(user.uid),
    );
    expect(remaining).toEqual(sharedKeys.flatMap(storedKeys).sort());
  });

  test("the old token cannot call a function", () =>
    expect(registerUser(oldSession)).rejects.toMatchObject({
      details: { reason: "account_closed" },
    }));

  test("the old token cannot read a document", async () => {
    const url = `${urlOf("firestore")}/v1/projects/${PROJECT_ID}/databases/(default)/documents/settings/review`;
    expect((await fetchWithOldToken(url, "GET")).status).toBe(403);
  });

  test("the old token cannot open a private file", async () => {
    const url = `${urlOf("standIns")}/signatures/${buildMediaKey(user, "funds")}`;
    expect((await fetchWithOldToken(url, "POST")).status).toBe(401);
  });

  test("the address can register a new account", async () => {
    const session = await signInByCode(user.email);
    await registerUser(session);
    expect(session.uid).not.toBe(user.uid);
    expect(await getProfile(server, session)).toMatchObject({
      email: user.email,
      buyerStatus: null,
    });
  });
});

test("deletion keeps another user's file that a draft names", async () => {
  const otherKey = await uploadFile({ uid: createId("buyer") }, "funds");
  const user = await createUser(server, "wholesaler");
  await saveDraft(user, "dealDrafts", { otherKey });
  await call(await sessionFor(user.email), "accounts", {
    action: "deleteAccount",
  });
  expect(await listFiles()).toContain(otherKey);
});
