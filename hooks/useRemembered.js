import useSWRImmutable from "swr/immutable";
import { useSession } from "../context/SessionContext";

/** A preference kept on the device and shared by every screen. It is undefined until read. */
export default function useRemembered(name, fallback) {
  const { storage } = useSession();
  const { data, mutate } = useSWRImmutable(
    ["remembered", name],
    async () => (await storage.read(name).catch(() => null)) ?? fallback,
  );
  function remember(value) {
    mutate(value, { revalidate: false });
    // If the write fails, the value still lasts for this session.
    storage.write(name, value).catch(() => {});
  }
  return [data, remember];
}
