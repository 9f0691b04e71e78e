import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { mediaKeysIn } from "@gablemark/domain";
import { useWork } from "../context/WorkContext";
import useTask from "./useTask";

/** @returns {import("../services/UnsentEditsService").UnsentEdits[]} */
export const useUnsentEdits = () =>
  useStore(
    useWork().unsentEdits.store,
    useShallow(({ byId }) => Object.values(byId)),
  );

export function useDiscardUnsentEdits({ id, photos, documents }) {
  const { unsentEdits, uploads } = useWork();
  return useTask(async () => {
    await unsentEdits.remove(id);
    uploads.removeUnused(mediaKeysIn([photos, documents]));
  }, "discardUnsentEdits");
}
