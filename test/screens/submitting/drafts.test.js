import {
  DEAL,
  DRAFT,
  server,
  startDevice,
  startTwoDevices,
  waitUntilSynced,
} from "./support/draftDevices";

describe("on one device", () => {
  test("an offline draft survives a restart", async () => {
    const phone = await startDevice("phone", { isOnline: false });
    phone.drafts.save(DRAFT, { form: DEAL });
    phone.stop();

    const restarted = await startDevice("phone", { isOnline: false });
    expect(restarted.getDeal()).toEqual(DEAL);
  });

  test("an offline draft is sent on the next start", async () => {
    const phone = await startDevice("phone", { isOnline: false });
    await phone.editDeal(DEAL);
    phone.stop();

    await startDevice("phone");
    expect(server.getValues(DRAFT.id)).toEqual({ form: DEAL });
  });

  test("a draft counts as synced only once the server has it", async () => {
    const phone = await startDevice("phone", { isOnline: false });
    await phone.editDeal(DEAL);
    expect(phone.getState().byId[DRAFT.id].synced).toBe(false);

    await phone.setOnline(true);
    expect(phone.getState().byId[DRAFT.id].synced).toBe(true);
  });

  test("the empty snapshot of an offline listener deletes nothing", async () => {
    const { phone } = await startTwoDevices();
    expect(phone.getDeal()).toEqual(DEAL);
  });

  test("a burst of keystrokes costs one server write", async () => {
    const phone = await startDevice("phone");
    for (const price of ["1", "12", "125"])
      phone.drafts.save(DRAFT, { form: { price } });
    await waitUntilSynced();

    expect(phone.backend.transact).toHaveBeenCalledTimes(1);
    expect(server.getValues(DRAFT.id).form.price).toBe("125");
  });

  test("a refused write keeps the draft and is not repeated in a loop", async () => {
    const phone = await startDevice("phone");
    phone.drafts.save({ ...DRAFT, round: 3 }, { form: DEAL });
    await waitUntilSynced();
    phone.backend.transact.mockClear();
    await waitUntilSynced();

    expect(phone.backend.transact).not.toHaveBeenCalled();
    expect(phone.getDeal()).toEqual(DEAL);
  });
});

describe("on a full device", () => {
  async function startFullDevice() {
    const phone = await startDevice("phone");
    const write = jest
      .spyOn(phone.storage, "write")
      .mockRejectedValue(new Error("SQLITE_FULL"));
    await phone.editDeal(DEAL);
    return { phone, freeSpace: () => write.mockRestore() };
  }

  test("the draft still reaches the server", async () => {
    await startFullDevice();
    expect(server.getValues(DRAFT.id)).toEqual({ form: DEAL });
  });

  test("the draft counts as unstored until a write succeeds", async () => {
    const { phone, freeSpace } = await startFullDevice();
    expect(phone.getState().unstoredIds).toEqual([DRAFT.id]);

    freeSpace();
    await phone.editDeal({ price: "90" });
    expect(phone.getState().unstoredIds).toEqual([]);
  });

  test("storing another draft does not mark it as stored", async () => {
    const { phone, freeSpace } = await startFullDevice();
    freeSpace();
    phone.drafts.save({ id: "deal-2", round: 0 }, { form: DEAL });
    await waitUntilSynced();
    expect(phone.getState().unstoredIds).toEqual([DRAFT.id]);
  });
});

describe("a write whose response is lost", () => {
  test("is retried until the draft counts as synced", async () => {
    const phone = await startDevice("phone");
    phone.backend.dropNextResponse();
    await phone.editDeal(DEAL);

    expect(phone.getState().byId[DRAFT.id].synced).toBe(true);
  });

  test("does not undo the edit that reverts it", async () => {
    const phone = await startDevice("phone");
    await phone.editDeal(DEAL);
    phone.backend.dropNextResponse();
    phone.drafts.save(DRAFT, { form: { ...DEAL, price: "999" } });
    await jest.advanceTimersByTimeAsync(1000);
    await phone.editDeal({ price: DEAL.price });

    expect(server.getValues(DRAFT.id).form).toEqual(DEAL);
  });
});

describe("a reviewer's drafts", () => {
  const startReviewer = (deviceName) =>
    startDevice(deviceName, { role: "reviewer" });

  async function saveDrafts(count) {
    const phone = await startReviewer("phone");
    for (let index = 0; index < count; index++) {
      phone.drafts.save({ id: `deal-${index}`, round: 1 }, { form: DEAL });
    }
    await waitUntilSynced();
    phone.stop();
  }

  test("are not read at start", async () => {
    await saveDrafts(3);
    const tablet = await startReviewer("tablet");
    expect(tablet.getState().byId).toEqual({});
  });

  test("load when their deal is opened", async () => {
    await saveDrafts(3);
    const tablet = await startReviewer("tablet");
    tablet.drafts.watchDraft(DRAFT.id, () => {});
    expect(tablet.getDeal()).toEqual(DEAL);
  });

  test("are limited to 50 synced copies on the device", async () => {
    await saveDrafts(52);
    const { storage } = await startReviewer("phone");
    expect(await storage.readAll("draft/")).toHaveLength(50);
  });
});
