import { renderApp } from "./renderApp";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import { runMigrations } from "../../../scripts/migrations/runMigrations.js";
import device from "../../../services/DeviceService";
import { readFormat1Device, readFormat1Documents } from "../format1.js";
import { createMemoryFirestore } from "./memoryFirestore";

/**
 * Like renderApp, on the server data and `user`'s device data that format 1 stored.
 * Wes is the wholesaler, Rita the reviewer, and Bea, Pat and Dev the approved, pending and denied buyers.
 */
export async function renderUpgradedApp({ user, ...options }) {
  const db = createMemoryFirestore();
  for (const [path, data] of readFormat1Documents())
    await db.doc(path).set(data);
  await runMigrations({ db, now: Date.now() });

  const { storageEntries, waitingFileNames } = readFormat1Device(
    user.toLowerCase(),
  );
  for (const [key, value] of storageEntries)
    await AsyncStorage.setItem(key, value);
  const uploadDirectory = new Directory(Paths.document, "waiting-uploads");
  uploadDirectory.create({ idempotent: true });
  for (const name of waitingFileNames)
    new File(uploadDirectory, name).write(name);

  return renderApp({ user, db, adapters: { device }, ...options });
}
