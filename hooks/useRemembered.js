import useSWRImmutable from "swr/immutable";
import { useSession } from "../context/SessionContext";

/** A preference kept on the device and shared by every screen. It is undefined until read. */
export default function useRemembered(name, fallback) {
  const { storage } = useSession();
  const { data, mutate } = useSWRImmutable(
    ["remembered", name],
    async () => (await storage.read(name)) ?? fallback,
  );
  function remember(value) {
    mutate(value, { revalidate: false });
    storage.write(name, value);
  }
  return [data, remember];
}
