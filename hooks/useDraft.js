import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useConnectivity } from "../context/ConnectivityContext";
import { useWork } from "../context/WorkContext";
import { announce } from "../utils/announce";
import useSchemaForm from "./useSchemaForm";
import { useIsPreparingFiles } from "./useUploads";

const ignoreChanges = () => () => {};

/** A screen that is covered skips updates, so typing in the one on top stays cheap. */
function useWhileInView(select) {
  const { store } = useWork().drafts;
  return useSyncExternalStore(
    useIsFocused() ? store.subscribe : ignoreChanges,
    () => select(store.getState()),
  );
}

/** Ready once a form may open on this draft without missing a copy from another device. */
export function useDraftLoading(id) {
  const { drafts } = useWork();
  const { isOnline } = useConnectivity();
  const ready = useStore(
    drafts.store,
    ({ loaded, heardServer, byId }) =>
      loaded && (heardServer || !isOnline || id in byId),
  );
  // Once open, a form stays open when the signal comes and goes.
  const [opened, setOpened] = useState(ready);
  if (ready && !opened) setOpened(true);
  return { status: opened ? "ready" : "loading", data: opened, retry() {} };
}

export function useDraftValues(draft) {
  const { drafts } = useWork();
  return useWhileInView(() => drafts.partsOf(draft));
}

/** The wholesaler's deals that have never been submitted, newest first. */
export function useNewDealDrafts() {
  const { drafts } = useWork();
  return Object.values(useWhileInView(({ byId }) => byId))
    .filter((draft) => draft.round === 0 && drafts.partsOf(draft).deal)
    .sort((a, b) => b.savedAt - a.savedAt);
}

/** A form that saves itself as one part of a draft at each change, and follows changes made to that part elsewhere. */
export function useDraftForm({ id, round }, part, { schema, initial }) {
  const { drafts, uploads } = useWork();
  const form = useSchemaForm(
    schema,
    drafts.partsOf({ id, round })[part] ?? initial,
  );

  // Picked files reach the draft through this form, so it has to stay mounted.
  usePreventRemove(useIsPreparingFiles(id), () =>
    announce("One moment: your files are being saved."),
  );
  useEffect(() => () => uploads.setBatch(id, null), [uploads, id]);

  useEffect(() => {
    let agreed = JSON.stringify(form.getValues());
    const stopSaving = form.subscribe({
      formState: { values: true },
      callback() {
        const values = form.getValues();
        const text = JSON.stringify(values);
        if (text === agreed) return;
        agreed = text;
        drafts.save({ id, round }, { [part]: values });
      },
    });
    const stopFollowing = drafts.store.subscribe(({ byId }, before) => {
      const text =
        byId[id]?.values !== before.byId[id]?.values &&
        JSON.stringify(drafts.partsOf({ id, round })[part]);
      if (!text || text === agreed) return;
      agreed = text;
      form.reset(JSON.parse(text));
    });
    return () => {
      stopSaving();
      stopFollowing();
    };
  }, [drafts, form, id, round, part]);

  return form;
}
