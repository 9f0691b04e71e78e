import {
  DEAL,
  DRAFT,
  server,
  startDevice,
  startTwoDevices,
  waitUntilSynced,
} from "./support/draftDevices";
import { DAY } from "@gablemark/domain";

let phone;
let tablet;

beforeEach(async () => {
  ({ phone, tablet } = await startTwoDevices());
});

function expectDealEverywhere(fields) {
  const expected = { ...DEAL, ...fields };
  expect(server.getValues(DRAFT.id).form).toEqual(expected);
  expect(phone.getDeal()).toEqual(expected);
  expect(tablet.getDeal()).toEqual(expected);
}

async function editOnBoth(offlineFields, onlineFields) {
  await phone.editDeal(offlineFields);
  await tablet.editDeal(onlineFields);
  await phone.setOnline(true);
}

test("a device without edits takes the other's on reconnecting", async () => {
  await tablet.editDeal({ price: "120" });
  await phone.setOnline(true);
  expectDealEverywhere({ price: "120" });
});

test("a device without edits takes the other's after a restart", async () => {
  phone.stop();
  await tablet.editDeal({ price: "120" });
  phone = await startDevice("phone");
  expectDealEverywhere({ price: "120" });
});

test("simultaneous edits of different fields are both kept", async () => {
  await phone.setOnline(true);
  phone.drafts.save(DRAFT, { form: { ...DEAL, price: "110" } });
  tablet.drafts.save(DRAFT, { form: { ...DEAL, notes: "Corner lot" } });
  await Promise.all([phone, tablet].map(({ drafts }) => drafts.sync(DRAFT.id)));
  await waitUntilSynced();

  expectDealEverywhere({ price: "110", notes: "Corner lot" });
});

test("a part that both devices start merges field by field", async () => {
  const initialParts = { figures: { arv: "200", repairs: "40" } };
  phone.drafts.save(
    DRAFT,
    { figures: { arv: "210", repairs: "40" } },
    initialParts,
  );
  tablet.drafts.save(
    DRAFT,
    { figures: { arv: "200", repairs: "45" } },
    initialParts,
  );
  await waitUntilSynced();
  await phone.setOnline(true);

  expect(server.getValues(DRAFT.id).figures).toEqual({
    arv: "210",
    repairs: "45",
  });
});

test.each([-DAY, DAY])(
  "the edit of a field that syncs last wins, with a clock error of %d ms",
  async (clockError) => {
    await tablet.editDeal({ price: "120" });
    jest.setSystemTime(Date.now() + clockError);
    await phone.editDeal({ price: "110" });
    await phone.setOnline(true);
    expectDealEverywhere({ price: "110" });
  },
);

test("changing step on a stale copy does not undo the other device's edit", async () => {
  await tablet.editDeal({ price: "120" });
  phone.drafts.save(DRAFT, { step: "photos" });
  await phone.setOnline(true);
  expectDealEverywhere({ price: "120" });
});

describe("lists", () => {
  const [elm, oak, ash] = ["1 Elm", "2 Oak", "3 Ash"].map((address) => ({
    address,
    price: 100,
  }));

  test("comps added on both devices are combined", async () => {
    await editOnBoth({ comps: [elm, oak] }, { comps: [ash] });
    expectDealEverywhere({ comps: [ash, elm, oak] });
  });

  test("two sales of one address stay separate", async () => {
    const resale = { ...elm, price: 200 };
    await editOnBoth({ comps: [elm, resale] }, { comps: [ash] });
    expectDealEverywhere({ comps: [ash, elm, resale] });
  });

  test("photos added and removed on both devices are combined", async () => {
    await editOnBoth(
      { photos: [{ key: "b" }, { key: "c" }] },
      { photos: [...DEAL.photos, { key: "d" }] },
    );
    expectDealEverywhere({
      photos: [{ key: "b" }, { key: "d" }, { key: "c" }],
    });
  });

  test("a new cover and a new label are both kept", async () => {
    const labeled = { key: "a", shot: "kitchen" };
    await editOnBoth(
      { photos: [{ key: "b" }, { key: "a" }] },
      { photos: [labeled, { key: "b" }] },
    );
    expectDealEverywhere({ photos: [{ key: "b" }, labeled] });
  });

  test("an edit of a comp outlasts a change of its address", async () => {
    await editOnBoth({}, { comps: [elm] });
    await phone.setOnline(false);
    const repriced = { ...elm, price: 200 };
    await editOnBoth({ comps: [repriced] }, { comps: [oak] });
    expectDealEverywhere({ comps: [oak, repriced] });
  });

  test("lists of strings are combined", async () => {
    await editOnBoth({ photoKeys: ["a"] }, { photoKeys: ["b"] });
    expectDealEverywhere({ photoKeys: ["b", "a"] });
  });
});

describe("after a write whose response is lost", () => {
  const key = "photo/wes/12345678.jpg";

  beforeEach(async () => {
    await phone.setOnline(true);
    phone.backend.dropNextResponse();
    phone.drafts.save(DRAFT, {
      form: { ...DEAL, price: "120", photos: [key] },
      files: { [key]: true },
    });
    await jest.advanceTimersByTimeAsync(1000);
    await phone.setOnline(false);
  });

  test("the other device's later changes are not reverted", async () => {
    await editOnBoth({ notes: "Corner lot" }, { price: "130", photos: [] });
    expectDealEverywhere({ notes: "Corner lot", price: "130", photos: [] });
  });

  test("a file that the other device deleted with the draft does not return", async () => {
    tablet.drafts.discard(DRAFT.id);
    await waitUntilSynced();
    await phone.setOnline(true);
    expectDealEverywhere({ price: "120", photos: [] });
  });
});

describe("a draft that has a file before its first write", () => {
  const draft = { id: "deal-2", round: 0 };
  const key = "photo/wes/12345678.jpg";
  const parts = { form: { photos: [{ key }] }, files: { [key]: true } };

  beforeEach(async () => {
    await phone.setOnline(true);
    phone.drafts.save(draft, parts);
  });

  test("reaches the server whole in one sync", async () => {
    await phone.drafts.sync(draft.id);
    expect(server.getValues(draft.id)).toEqual(parts);
  });

  test("keeps its file if the response is lost and the other device deletes the draft", async () => {
    phone.backend.dropNextResponse();
    await jest.advanceTimersByTimeAsync(1000);
    await phone.setOnline(false);
    const deletedFiles = tablet.drafts.getParts(draft).files;
    tablet.drafts.discard(draft.id);
    await waitUntilSynced();
    await phone.setOnline(true);

    expect(deletedFiles).toEqual({});
    expect(server.getValues(draft.id)).toEqual(parts);
  });
});

describe("deleting a draft", () => {
  test("offline deletes it everywhere on reconnecting", async () => {
    phone.drafts.discard(DRAFT.id);
    await phone.setOnline(true);

    expect(server.getValues(DRAFT.id)).toBeNull();
    expect(phone.getState().byId).toEqual({});
    expect(tablet.getState().byId).toEqual({});
  });

  test("offline does not delete an edit that it never saw", async () => {
    phone.drafts.discard(DRAFT.id);
    await tablet.editDeal({ price: "120" });
    await phone.setOnline(true);
    expectDealEverywhere({ price: "120" });
  });

  test("keeps the other device's offline edits, without the deleted files", async () => {
    const key = "photo/wes/12345678.jpg";
    await phone.setOnline(true);
    phone.drafts.save(DRAFT, { files: { [key]: true } });
    await phone.editDeal({ photos: [{ key }] });
    await phone.setOnline(false);
    tablet.drafts.discard(DRAFT.id);
    await phone.editDeal({ price: "110" });
    await phone.setOnline(true);

    expectDealEverywhere({ price: "110", photos: [] });
    expect(server.getValues(DRAFT.id).deletedFileCount).toBe(1);
  });
});

describe("after the other device submits", () => {
  beforeEach(() => server.submitDeal(DRAFT.id));

  test("a late save does not revive the draft", async () => {
    await phone.editDeal({ price: "110" });
    await phone.setOnline(true);

    expect(server.getValues(DRAFT.id)).toBeNull();
    expect(await phone.storage.readAll("draft/")).toEqual([]);
  });

  test("only unsynced edits count as having missed the submission", async () => {
    await phone.editDeal({ price: "110" });
    await phone.setOnline(true);

    expect(phone.onMissedSubmission).toHaveBeenCalledTimes(1);
    expect(tablet.onMissedSubmission).not.toHaveBeenCalled();
  });

  test("the draft stays until its missed edits are stored", async () => {
    phone.onMissedSubmission.mockRejectedValue(new Error("SQLITE_FULL"));
    await phone.editDeal({ price: "110" });
    await phone.setOnline(true);

    expect(phone.getDeal().price).toBe("110");
  });

  test("a late save gives way to the next round's working copy", async () => {
    tablet.drafts.save(
      { ...DRAFT, round: 1 },
      { form: { ...DEAL, price: "80" } },
    );
    await waitUntilSynced();
    await phone.editDeal({ price: "110" });
    await phone.setOnline(true);
    expectDealEverywhere({ price: "80" });
  });
});
