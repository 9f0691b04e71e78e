import { createStore } from "zustand";
import { REVIEW_DRAFT_TTL_MS } from "@gablemark/domain";
import { isConnectionError, reportError } from "../utils/errors";
import { getServerTime } from "./ClockService";
import { createDraftSync } from "./DraftSync";
import {
  hasRemoteChanged,
  parseParts,
  toBase,
  toSyncedDraft,
} from "./rebaseDraft";

const SYNC_DELAY_MS = 800;
const RETRY_DELAY_MS = 5000;
const MAX_STORED_UNLISTED_DRAFTS = 50;

/**
 * By role. A draft with `submittedTo` becomes a document there, and belongs to one round.
 * Drafts that no screen lists are loaded one at a time.
 */
const DRAFT_KINDS = {
  wholesaler: {
    collection: "dealDrafts",
    submittedTo: "deals",
    isListed: true,
    deletesFiles: true,
  },
  buyer: {
    collection: "applicationDrafts",
    submittedTo: "buyerQualifications",
    isListed: true,
    deletesFiles: true,
  },
  // A reviewer's photo may already be in a report that a colleague took over, so it is never deleted.
  reviewer: { collection: "reviewDrafts", ttlMs: REVIEW_DRAFT_TTL_MS },
};

/** A user's drafts: saved to the device at once, and to the server when it can be reached. */
export function createDrafts({
  backend,
  storage,
  uid,
  role,
  onMissedSubmission,
}) {
  const kind = {
    ...DRAFT_KINDS[role],
    path: `users/${uid}/${DRAFT_KINDS[role].collection}`,
  };
  const store = createStore(() => ({
    byId: {},
    loaded: false,
    hasServerList: false,
    // The drafts whose latest write to the device failed.
    unstoredIds: [],
    latestRemoteDeletion: null,
  }));
  const timers = new Map();
  const pendingSyncs = new Map();
  let isOnline = false;

  const getDraft = (id) => store.getState().byId[id];
  const listDrafts = () => Object.values(store.getState().byId);

  function setStored(id, isStored) {
    const { unstoredIds } = store.getState();
    const wasStored = !unstoredIds.includes(id);
    if (isStored === wasStored) return;
    const otherIds = unstoredIds.filter((otherId) => otherId !== id);
    store.setState({ unstoredIds: isStored ? otherIds : [...otherIds, id] });
  }

  function putDraft(draft) {
    store.setState(({ byId }) => ({ byId: { ...byId, [draft.id]: draft } }));
    storage.write(`draft/${draft.id}`, draft).then(
      () => setStored(draft.id, true),
      (error) => {
        reportError(error, "saveDraft");
        setStored(draft.id, false);
      },
    );
  }

  function removeDraft(id) {
    store.setState(({ byId: { [id]: removed, ...byId } }) => ({ byId }));
    removeStoredDraft(id);
  }

  function removeStoredDraft(id) {
    storage
      .remove(`draft/${id}`)
      .catch((error) => reportError(error, "removeDraft"));
  }

  const { syncDraft, wasSent } = createDraftSync({
    backend,
    kind,
    localDrafts: { get: getDraft, put: putDraft, remove: removeDraft },
    onMissedSubmission,
    onRemoteDeletion: (id) => store.setState({ latestRemoteDeletion: { id } }),
  });

  function queueSync(id) {
    clearTimeout(timers.get(id));
    const sync = Promise.allSettled([pendingSyncs.get(id)]).then(() =>
      syncDraft(id),
    );
    pendingSyncs.set(id, sync);
    return sync;
  }

  /** A draft that fails to sync stays on the device, shown as unsynced. */
  function syncInBackground(id) {
    queueSync(id).catch((error) => {
      reportError(error, "syncDraft");
      if (isConnectionError(error)) scheduleSync(id, RETRY_DELAY_MS);
    });
  }

  function syncIfOnline(id) {
    if (isOnline) syncInBackground(id);
  }

  function scheduleSync(id, delayMs) {
    clearTimeout(timers.get(id));
    timers.set(id, setTimeout(syncIfOnline, delayMs, id));
  }

  /** The stored draft, unless it belongs to another round. */
  function findDraft({ id, round }) {
    const draft = getDraft(id);
    return kind.submittedTo && draft?.round !== round ? undefined : draft;
  }

  function editDraft({ id, round }, { initialParts, ...fields }) {
    const previous = findDraft({ id, round });
    putDraft({
      id,
      round,
      ...fields,
      savedAt: getServerTime(),
      synced: false,
      base: previous?.synced ? toBase(previous) : previous?.base,
      initialParts: { ...initialParts, ...previous?.initialParts },
      pendingWrites: previous?.pendingWrites,
    });
  }

  /** A snapshot can trail this device's own writes, so it only starts a sync, which reads the latest copy. */
  function handleRemoteDraft(id, remote) {
    const local = getDraft(id);
    if (!local && remote) putDraft(toSyncedDraft(remote));
    else if (local && hasRemoteChanged(local, remote)) syncInBackground(id);
  }

  /** `onSettled` follows each confirmed snapshot, and a failure of the listener. */
  const watchQuery = (query, onData, onSettled) =>
    backend.watch(
      query,
      ({ data, confirmed }) => {
        if (!confirmed) return;
        onData(data);
        onSettled();
      },
      (error) => {
        reportError(error, "watchDrafts");
        onSettled();
      },
    );

  function handleRemoteList(remoteDrafts) {
    const remoteById = new Map(remoteDrafts.map((draft) => [draft.id, draft]));
    const ids = [...remoteDrafts, ...listDrafts()].map(({ id }) => id);
    for (const id of new Set(ids)) handleRemoteDraft(id, remoteById.get(id));
  }

  async function loadStoredDrafts() {
    const stored = await storage.readAll("draft/");
    const byId = Object.fromEntries(stored.map((draft) => [draft.id, draft]));
    const evicted = stored
      .filter(({ synced }) => synced && !kind.isListed)
      .sort((first, second) => second.savedAt - first.savedAt)
      .slice(MAX_STORED_UNLISTED_DRAFTS);
    for (const { id } of evicted) {
      delete byId[id];
      removeStoredDraft(id);
    }
    store.setState({ byId, loaded: true });
  }

  return {
    store,
    wasSent,
    deletesFiles: Boolean(kind.deletesFiles),
    getPartsById: (id) => parseParts(getDraft(id)),
    getParts: (draft) => parseParts(findDraft(draft)),

    /**
     * Merges named parts into a draft's values. `initialParts` holds what a part that is
     * saved for the first time was edited from, so that it merges field by field too.
     */
    save(draft, parts, initialParts = {}) {
      const savedParts = parseParts(findDraft(draft));
      const isFirstSave = ([name]) => name in parts && !(name in savedParts);
      editDraft(draft, {
        values: JSON.stringify({ ...savedParts, ...parts }),
        initialParts: Object.fromEntries(
          Object.entries(initialParts).filter(isFirstSave),
        ),
      });
      scheduleSync(draft.id, SYNC_DELAY_MS);
    },

    discard(id) {
      if (!getDraft(id)) return;
      editDraft(getDraft(id), { discarded: true });
      syncIfOnline(id);
    },

    /** Syncs one draft now. Rejects on failure. */
    sync: queueSync,

    setOnline(value) {
      isOnline = value;
      for (const { id, synced } of listDrafts()) {
        if (!synced) syncIfOnline(id);
      }
    },

    /** Follows a draft that is not listed. Call it once the store is `loaded`. Returns the unsubscribe function. */
    watchDraft(id, onSettled) {
      if (kind.isListed) return undefined;
      return watchQuery(
        { doc: `${kind.path}/${id}` },
        (remote) => handleRemoteDraft(id, remote),
        onSettled,
      );
    },

    /** Returns the stop function. */
    start() {
      const watching = loadStoredDrafts().then(() => {
        if (!kind.isListed) return undefined;
        return watchQuery({ collection: kind.path }, handleRemoteList, () =>
          store.setState({ hasServerList: true }),
        );
      });
      return () => {
        isOnline = false;
        timers.forEach((timer) => clearTimeout(timer));
        watching.then((unsubscribe) => unsubscribe?.());
      };
    },
  };
}
