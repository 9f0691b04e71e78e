import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, useSyncExternalStore } from "react";
import { get, set, useFormContext } from "react-hook-form";
import { useStore } from "zustand";
import { useConnectivity } from "../context/ConnectivityContext";
import { useDraftStores } from "../context/DraftStoresContext";
import useSchemaForm from "./useSchemaForm";

/** Maps a draft form's `control` to { part, initialValues, isMounted }. FormProvider passes on no custom property. */
const formBindings = new WeakMap();

const ignoreChanges = () => () => {};

/** A screen that is covered skips updates, so typing in the one on top stays cheap. */
function useWhileInView(select) {
  const { store } = useDraftStores().drafts;
  return useSyncExternalStore(
    useIsFocused() ? store.subscribe : ignoreChanges,
    () => select(store.getState()),
  );
}

/** Ready once a form may open on this draft without missing a copy from another device. */
export function useDraftLoading(id) {
  const { drafts } = useDraftStores();
  const { isOnline } = useConnectivity();
  const isStoreLoaded = useStore(drafts.store, ({ loaded }) => loaded);
  const isKnown = useStore(
    drafts.store,
    ({ hasServerList, byId }) => hasServerList || id in byId,
  );
  // Once open, a form stays open when the signal comes and goes.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && isStoreLoaded && (isKnown || !isOnline)) setIsReady(true);

  useEffect(() => {
    if (!isStoreLoaded) return undefined;
    return drafts.watchDraft(id, () => setIsReady(true));
  }, [drafts, id, isStoreLoaded]);

  return { status: isReady ? "ready" : "loading", data: isReady, retry() {} };
}

export function useDraftValues(draft) {
  const { drafts } = useDraftStores();
  return useWhileInView(() => drafts.getParts(draft));
}

/** The wholesaler's deals that have never been submitted, newest first. */
export function useNewDealDrafts() {
  const { drafts } = useDraftStores();
  return Object.values(useWhileInView(({ byId }) => byId))
    .filter((draft) => draft.round === 0 && drafts.getParts(draft).deal)
    .sort((a, b) => b.savedAt - a.savedAt);
}

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

const savePart = (drafts, draft, { part, initialValues }, values) =>
  drafts.save(draft, { [part]: values }, { [part]: initialValues });

/** A form that saves itself as one part of a draft at each change, and follows changes made to that part elsewhere. */
export function useDraftForm({ id, round }, part, { schema, initial }) {
  const { drafts } = useDraftStores();
  const form = useSchemaForm(
    schema,
    drafts.getParts({ id, round })[part] ?? initial,
  );
  const [initialValues] = useState(() => cloneJson(initial));

  useEffect(() => {
    const draft = { id, round };
    const binding = { part, initialValues, isMounted: true };
    formBindings.set(form.control, binding);
    let formJson = JSON.stringify(form.getValues());

    function handleFormChange() {
      const values = form.getValues();
      const json = JSON.stringify(values);
      if (json === formJson) return;
      formJson = json;
      savePart(drafts, draft, binding, values);
    }

    function handleDraftChange() {
      const json = JSON.stringify(drafts.getParts(draft)[part]);
      if (!json || json === formJson) return;
      formJson = json;
      form.reset(JSON.parse(json));
    }

    const unsubscribeForm = form.subscribe({
      formState: { values: true },
      callback: handleFormChange,
    });
    const unsubscribeDraft = drafts.store.subscribe(({ byId }, previous) => {
      if (byId[id]?.values !== previous.byId[id]?.values) handleDraftChange();
    });
    // The draft can change between the first render and this effect.
    handleDraftChange();
    return () => {
      binding.isMounted = false;
      unsubscribeForm();
      unsubscribeDraft();
    };
  }, [drafts, form, id, round, part, initialValues]);

  return form;
}

/** The list `name` of the enclosing draft form. It stays usable after the form has closed, which a picker can outlast. */
export function useDraftList(draft, name) {
  const { drafts } = useDraftStores();
  const form = useFormContext();

  function readValues() {
    const { part, initialValues, isMounted } = formBindings.get(form.control);
    if (isMounted) return form.getValues();
    return cloneJson(drafts.getParts(draft)[part] ?? initialValues);
  }

  function appendEntry(entry) {
    const binding = formBindings.get(form.control);
    const values = readValues();
    const entries = [...get(values, name), entry];
    if (binding.isMounted) {
      const shouldValidate = form.getFieldState(name).invalid;
      form.setValue(name, entries, { shouldValidate });
    } else {
      set(values, name, entries);
      savePart(drafts, draft, binding, values);
    }
  }

  return { appendEntry, countEntries: () => get(readValues(), name).length };
}
