import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  clearCachedData,
  CACHE_BUDGET_CHARACTERS,
  createUserStorage,
} from "../../../services/StorageService";

/** Two of these fit the budget, and three do not. */
const LARGE_VALUE = "x".repeat(CACHE_BUDGET_CHARACTERS * 0.4);

let storage;

beforeEach(async () => {
  await AsyncStorage.clear();
  storage = createUserStorage("bea");
});

async function keepLargeCopies(names) {
  await Promise.all(names.map((name) => storage.writeCache(name, LARGE_VALUE)));
}

async function listCopyNames() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.flatMap((key) => key.split("/copy/")[1] ?? []).sort();
}

test("the least recently written copy is evicted beyond the budget", async () => {
  await keepLargeCopies(["first", "second", "first", "third"]);
  expect(await listCopyNames()).toEqual(["first", "third"]);
});

test("eviction never removes a draft", async () => {
  await storage.write("draft/1", LARGE_VALUE);
  await keepLargeCopies(["first", "second", "third"]);
  expect(await storage.readAll("draft/")).toHaveLength(1);
});

test("a value larger than the budget is skipped without evicting others", async () => {
  await keepLargeCopies(["first"]);
  await storage.writeCache("oversize", LARGE_VALUE.repeat(3));
  expect(await listCopyNames()).toEqual(["first"]);
});

test("a dropped copy no longer counts against the budget", async () => {
  await keepLargeCopies(["first", "second"]);
  await storage.clearCache("second");
  await keepLargeCopies(["third"]);
  expect(await listCopyNames()).toEqual(["first", "third"]);
});

test("a failed write does not block later copies", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await keepLargeCopies(["first", "second"]);
  expect(await listCopyNames()).toEqual(["second"]);
});

test("a corrupt copy reads as missing", async () => {
  await AsyncStorage.setItem("gablemark/bea/copy/feed", "[{");
  expect(await storage.readCache("feed")).toBeNull();
});

test("erase discards queued writes and spares other users", async () => {
  await createUserStorage("beatrix").write("profile", {});
  await storage.write("draft/1", {});
  await Promise.all([storage.writeCache("feed", []), storage.erase()]);
  expect(await AsyncStorage.getAllKeys()).toEqual([
    "gablemark/beatrix/profile",
  ]);
});

test("clearCachedData removes profiles and copies, and keeps drafts", async () => {
  await storage.write("profile", {});
  await storage.write("draft/1", {});
  await storage.writeCache("feed", []);
  await clearCachedData();
  expect(await AsyncStorage.getAllKeys()).toEqual(["gablemark/bea/draft/1"]);
});
