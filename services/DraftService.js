import { fillDraftDefaults } from "@gablemark/domain";
import { createStore } from "zustand";
import { reportError } from "../utils/errors";
import mergeDraftValues from "./mergeDraftValues";

const SYNC_AFTER_MS = 800;

/** Where each role's drafts live, and the document that one becomes when it is sent. */
const DRAFT_HOMES = {
  wholesaler: { folder: "dealDrafts", becomes: "deals" },
  buyer: { folder: "applicationDrafts", becomes: "buyerQualifications" },
  reviewer: { folder: "reviewDrafts", becomes: null },
};

const NO_VALUES = {};
const parsed = new WeakMap();

/** Parsed once per saved copy, however many photo tiles and forms ask. */
function parsedValues(draft) {
  if (!draft || draft.discarded) return NO_VALUES;
  if (!parsed.has(draft))
    parsed.set(draft, fillDraftDefaults(JSON.parse(draft.values), draft.round));
  return parsed.get(draft);
}

const toBase = ({ values, savedAt }) => ({ values, savedAt });

/** Combines an unsynced `local` draft with the `remote` copy that another device saved. */
function mergeDrafts(local, remote) {
  const [older, newer] =
    local.savedAt < remote.savedAt ? [local, remote] : [remote, local];
  const values = mergeDraftValues({
    base: parsedValues(local.base),
    older: parsedValues(older),
    newer: parsedValues(newer),
  });
  return {
    ...local,
    round: newer.round,
    values: JSON.stringify(values),
    savedAt: newer.savedAt + 1,
    base: toBase(remote),
  };
}

/**
 * A user's drafts: saved to the device at once and to the server when it can be
 * reached. A draft is { id, round, values (JSON text), savedAt, synced, discarded }.
 * An unsynced one also has `base`, the server copy that it was edited from, and
 * `lastSentAt`, the savedAt of this device's latest write.
 */
export function createDrafts({ backend, storage, uid, role }) {
  const { folder, becomes } = DRAFT_HOMES[role];
  const path = `users/${uid}/${folder}`;
  const store = createStore(() => ({
    byId: {},
    loaded: false,
    heardServer: false,
    deviceFull: false,
  }));
  const timers = new Map();
  const sending = new Set();
  // False until the listener is current. A write that Firestore queued offline
  // would overwrite another device's edits before they could be merged.
  let canSync = false;

  const current = (id) => store.getState().byId[id];
  const valuesOf = (id) => parsedValues(current(id));

  /** A draft that becomes a document belongs to one round. A reviewer's carries over. */
  const partsOf = ({ id, round }) =>
    becomes && current(id)?.round !== round ? NO_VALUES : valuesOf(id);

  function keep(draft) {
    store.setState(({ byId }) => ({ byId: { ...byId, [draft.id]: draft } }));
    storage.write(`draft/${draft.id}`, draft).then(
      () =>
        store.getState().deviceFull && store.setState({ deviceFull: false }),
      (error) => {
        reportError(error, "saveDraft");
        store.setState({ deviceFull: true });
      },
    );
  }

  function forget(id) {
    store.setState(({ byId: { [id]: forgotten, ...byId } }) => ({ byId }));
    storage.remove(`draft/${id}`);
  }

  /** Asks the server, since the draft may have been sent from another device or by a call whose reply was lost. */
  const wasSent = async ({ id, round }) =>
    Boolean(becomes) && (await backend.read(`${becomes}/${id}`))?.round > round;

  async function sendDraft(draft) {
    const { id, values, round, savedAt, discarded } = draft;
    try {
      if (discarded) {
        await backend.remove(`${path}/${id}`);
      } else {
        keep({ ...draft, lastSentAt: savedAt });
        await backend.set(`${path}/${id}`, { values, round, savedAt });
      }
    } catch (error) {
      reportError(error, "sendDraft");
      if ((await wasSent(draft)) && current(id)?.round === round) forget(id);
      return;
    }
    if (!discarded) acknowledgeWrite(draft);
    else if (current(id)?.savedAt === savedAt) forget(id);
  }

  /** Records that the server holds this copy, which this device wrote. */
  function acknowledgeWrite({ id, values, round, savedAt }) {
    const local = current(id);
    if (!local || local.synced) return;
    if (local.savedAt === savedAt)
      keep({ id, values, round, savedAt, synced: true });
    else if (savedAt > (local.base?.savedAt ?? 0))
      keep({ ...local, base: { values, savedAt } });
  }

  /** Keeps at most one write in flight for each draft. */
  async function syncDraft(id) {
    const draft = current(id);
    if (!canSync || !draft || draft.synced || sending.has(id)) return;
    sending.add(id);
    // A draft that couldn't be sent stays on the device, shown as unsynced.
    await sendDraft(draft).catch((error) => reportError(error, "syncDraft"));
    sending.delete(id);
    if (current(id)?.savedAt !== draft.savedAt) scheduleSync(id);
  }

  function scheduleSync(id) {
    const delay = current(id)?.discarded ? 0 : SYNC_AFTER_MS;
    clearTimeout(timers.get(id));
    timers.set(
      id,
      setTimeout(() => syncDraft(id), delay),
    );
  }

  function updateDraft(id, fields) {
    const previous = current(id);
    keep({
      id,
      ...fields,
      // Later than the copy it replaces, even if another device's clock runs ahead.
      savedAt: Math.max(Date.now(), (previous?.savedAt ?? 0) + 1),
      synced: false,
      base: previous?.synced ? toBase(previous) : previous?.base,
      lastSentAt: previous?.lastSentAt,
    });
    scheduleSync(id);
  }

  function applyRemoteDraft(remote) {
    const local = current(remote.id);
    const replaceLocal = () => keep({ ...remote, synced: true });

    if (!local) {
      replaceLocal();
    } else if (becomes && remote.round !== local.round) {
      if (remote.round > local.round) replaceLocal();
    } else if (local.synced || local.discarded) {
      if (remote.savedAt > local.savedAt) replaceLocal();
    } else if (remote.savedAt === local.lastSentAt) {
      acknowledgeWrite(remote);
    } else if (remote.savedAt > (local.base?.savedAt ?? 0)) {
      keep(mergeDrafts(local, remote));
      scheduleSync(remote.id);
    }
  }

  /** A listener echoes this device's write before the server has accepted it. */
  const isPendingWrite = ({ id, savedAt }) =>
    sending.has(id) && savedAt === current(id)?.lastSentAt;

  function setCanSync(value) {
    const isResuming = value && !canSync;
    canSync = value;
    if (isResuming) Object.keys(store.getState().byId).forEach(syncDraft);
    if (!store.getState().heardServer) store.setState({ heardServer: true });
  }

  function handleSnapshot({ data: remoteDrafts, confirmed }) {
    if (confirmed) {
      remoteDrafts
        .filter((remote) => !isPendingWrite(remote))
        .forEach(applyRemoteDraft);
      for (const { id, synced } of Object.values(store.getState().byId)) {
        if (synced && !remoteDrafts.some((remote) => remote.id === id))
          forget(id);
      }
    }
    setCanSync(confirmed);
  }

  return {
    store,
    valuesOf,
    partsOf,
    wasSent,
    /** Merges named parts into a draft's values. */
    save: ({ id, round }, parts) =>
      updateDraft(id, {
        round,
        values: JSON.stringify({ ...partsOf({ id, round }), ...parts }),
      }),
    discard: (id) =>
      current(id) &&
      updateDraft(id, { round: current(id).round, discarded: true }),
    start() {
      const watching = storage.readAll("draft/").then((saved) => {
        store.setState({
          byId: Object.fromEntries(saved.map((draft) => [draft.id, draft])),
          loaded: true,
        });
        // If the listener fails, the rules still refuse an older copy.
        return backend.watch({ collection: path }, handleSnapshot, (error) => {
          reportError(error, "watchDrafts");
          setCanSync(true);
        });
      });
      return () => {
        timers.forEach((timer) => clearTimeout(timer));
        watching.then((unsubscribe) => {
          unsubscribe();
          canSync = false;
        });
      };
    },
  };
}
