import AsyncStorage from "@react-native-async-storage/async-storage";
import { createDrafts } from "../../../services/DraftService";
import { createUserStorage } from "../../../services/StorageService";
import { createDraftServer } from "./support/draftServer";

const DRAFT = { id: "deal-1", round: 0 };
const DEAL = { price: "100", notes: "", photos: [{ key: "a" }, { key: "b" }] };

const waitUntilSynced = () => jest.advanceTimersByTimeAsync(5000);

let server;

/** Starting the same `deviceName` again models a restart. */
async function startDevice(deviceName, { isOnline = true } = {}) {
  const backend = server.createClient();
  const storage = createUserStorage(deviceName);
  const drafts = createDrafts({
    backend,
    storage,
    uid: "wes",
    role: "wholesaler",
  });
  backend.setOnline(isOnline);
  const stop = drafts.start();
  await waitUntilSynced();

  const getDeal = () => drafts.valuesOf(DRAFT.id).form;
  return {
    backend,
    storage,
    drafts,
    stop,
    getDeal,
    getState: () => drafts.store.getState(),
    async editDeal(fields) {
      drafts.save(DRAFT, { form: { ...getDeal(), ...fields } });
      await waitUntilSynced();
    },
    async setOnline(value) {
      backend.setOnline(value);
      await waitUntilSynced();
    },
  };
}

/** Both devices hold DEAL, and the phone is offline. */
async function startTwoDevices() {
  const phone = await startDevice("phone");
  await phone.editDeal(DEAL);
  const tablet = await startDevice("tablet");
  await phone.setOnline(false);
  return { phone, tablet };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  server = createDraftServer();
});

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

    expect(phone.backend.set).toHaveBeenCalledTimes(1);
    expect(server.getValues(DRAFT.id).form.price).toBe("125");
  });

  test("a refused write keeps the draft and is not repeated in a loop", async () => {
    const phone = await startDevice("phone");
    phone.drafts.save({ ...DRAFT, round: 3 }, { form: DEAL });
    await waitUntilSynced();

    expect(phone.backend.set).toHaveBeenCalledTimes(1);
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

  test("deviceFull is set until a write succeeds", async () => {
    const { phone, freeSpace } = await startFullDevice();
    expect(phone.getState().deviceFull).toBe(true);

    freeSpace();
    await phone.editDeal({ price: "90" });
    expect(phone.getState().deviceFull).toBe(false);
  });
});

describe("on two devices", () => {
  function expectDealEverywhere({ phone, tablet }, fields) {
    const expected = { ...DEAL, ...fields };
    expect(server.getValues(DRAFT.id).form).toEqual(expected);
    expect(phone.getDeal()).toEqual(expected);
    expect(tablet.getDeal()).toEqual(expected);
  }

  test("an older offline edit does not overwrite a newer one", async () => {
    const devices = await startTwoDevices();
    await devices.phone.editDeal({ price: "110" });
    await devices.tablet.editDeal({ price: "120" });
    await devices.phone.setOnline(true);
    expectDealEverywhere(devices, { price: "120" });
  });

  test("a newer offline edit replaces an older one", async () => {
    const devices = await startTwoDevices();
    await devices.tablet.editDeal({ price: "120" });
    await devices.phone.editDeal({ price: "110" });
    await devices.phone.setOnline(true);
    expectDealEverywhere(devices, { price: "110" });
  });

  test("changing step on a stale copy does not undo the other device's edit", async () => {
    const devices = await startTwoDevices();
    await devices.tablet.editDeal({ price: "120" });
    devices.phone.drafts.save(DRAFT, { step: "photos" });
    await waitUntilSynced();
    await devices.phone.setOnline(true);
    expectDealEverywhere(devices, { price: "120" });
  });

  test("photos added offline survive a later edit on the other device", async () => {
    const devices = await startTwoDevices();
    const photos = [...DEAL.photos, { key: "c" }];
    await devices.phone.editDeal({ photos });
    await devices.tablet.editDeal({ notes: "Corner lot" });
    await devices.phone.setOnline(true);
    expectDealEverywhere(devices, { photos, notes: "Corner lot" });
  });

  test("photos added and removed on both devices are combined", async () => {
    const devices = await startTwoDevices();
    await devices.phone.editDeal({ photos: [{ key: "b" }, { key: "c" }] });
    await devices.tablet.editDeal({ photos: [...DEAL.photos, { key: "d" }] });
    await devices.phone.setOnline(true);
    expectDealEverywhere(devices, {
      photos: [{ key: "b" }, { key: "d" }, { key: "c" }],
    });
  });

  test("a device whose clock is an hour behind can still edit", async () => {
    const devices = await startTwoDevices();
    await devices.phone.setOnline(true);
    jest.setSystemTime(Date.now() - 3_600_000);
    await devices.phone.editDeal({ price: "110" });
    expectDealEverywhere(devices, { price: "110" });
  });

  test("a draft deleted offline is deleted everywhere on reconnecting", async () => {
    const { phone, tablet } = await startTwoDevices();
    phone.drafts.discard(DRAFT.id);
    await phone.setOnline(true);

    expect(server.getValues(DRAFT.id)).toBeNull();
    expect(phone.getState().byId).toEqual({});
    expect(tablet.getState().byId).toEqual({});
  });

  test("a late save does not revive a submitted draft", async () => {
    const { phone } = await startTwoDevices();
    server.submitDeal(DRAFT.id);
    await phone.editDeal({ price: "110" });
    await phone.setOnline(true);

    expect(server.getValues(DRAFT.id)).toBeNull();
    expect(phone.getState().byId).toEqual({});
    expect(await phone.storage.readAll("draft/")).toEqual([]);
  });

  test("a late save gives way to the next round's working copy", async () => {
    const devices = await startTwoDevices();
    server.submitDeal(DRAFT.id);
    devices.tablet.drafts.save(
      { ...DRAFT, round: 1 },
      { form: { ...DEAL, price: "80" } },
    );
    await waitUntilSynced();
    await devices.phone.editDeal({ price: "110" });
    await devices.phone.setOnline(true);
    expectDealEverywhere(devices, { price: "80" });
  });
});
