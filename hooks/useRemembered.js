import { useSession } from "../context/SessionContext";
import { reportError } from "../utils/errors";
import useSWRImmutable from "./useSWRImmutable";

/** A preference kept on the device and shared by every screen. It is undefined until read. */
export default function useRemembered(name, fallback) {
  const { storage } = useSession();
  const { data, mutate } = useSWRImmutable(
    ["remembered", name],
    async () =>
      (await storage
        .read(name)
        .catch((error) => reportError(error, "readPreference"))) ?? fallback,
  );
  function saveValue(value) {
    mutate(value, { revalidate: false });
    // If the write fails, the value still lasts for this session.
    storage
      .write(name, value)
      .catch((error) => reportError(error, "savePreference"));
  }
  return [data, saveValue];
}
