import { createStore } from "zustand";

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
  if (!parsed.has(draft)) parsed.set(draft, JSON.parse(draft.values));
  return parsed.get(draft);
}

/**
 * A user's drafts: saved to the device at once and to the server when it can be
 * reached. A draft is { id, round, values (JSON text), savedAt, synced, discarded }.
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
  let running = false;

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
      () => store.setState({ deviceFull: true }),
    );
  }

  function forget(id) {
    store.setState(({ byId: { [id]: forgotten, ...byId } }) => ({ byId }));
    storage.remove(`draft/${id}`);
  }

  /** Asks the server, since the draft may have been sent from another device or by a call whose reply was lost. */
  const wasSent = async ({ id, round }) =>
    Boolean(becomes) && (await backend.read(`${becomes}/${id}`))?.round > round;

  async function send(draft) {
    const { id, values, round, savedAt, discarded } = draft;
    try {
      await (discarded
        ? backend.remove(`${path}/${id}`)
        : backend.set(`${path}/${id}`, { values, round, savedAt }));
    } catch {
      if ((await wasSent(draft)) && current(id)?.round === round) forget(id);
      return;
    }
    if (current(id) !== draft) return;
    if (discarded) forget(id);
    else keep({ ...draft, synced: true });
  }

  // One write at a time for a draft: offline, a write waits until the signal returns.
  async function sync(id) {
    const draft = current(id);
    if (!running || !draft || draft.synced || sending.has(id)) return;
    sending.add(id);
    // A draft that couldn't be sent stays on the device, shown as unsynced.
    await send(draft).catch(() => {});
    sending.delete(id);
    if (current(id) !== draft) sync(id);
  }

  function change(id, fields, delay) {
    // Later than the copy it replaces, even if another device's clock runs ahead.
    const savedAt = Math.max(Date.now(), (current(id)?.savedAt ?? 0) + 1);
    keep({ id, ...fields, savedAt, synced: false });
    clearTimeout(timers.get(id));
    timers.set(
      id,
      setTimeout(() => sync(id), delay),
    );
  }

  function reconcile({ data: remote, confirmed }) {
    if (confirmed) {
      const isNewer = (draft) =>
        draft.savedAt > (current(draft.id)?.savedAt ?? 0);
      remote
        .filter(isNewer)
        .forEach((draft) => keep({ ...draft, synced: true }));
      for (const { id, synced } of Object.values(store.getState().byId)) {
        if (synced && !remote.some((draft) => draft.id === id)) forget(id);
      }
    }
    if (!store.getState().heardServer) store.setState({ heardServer: true });
  }

  return {
    store,
    valuesOf,
    partsOf,
    wasSent,
    /** Merges named parts into a draft's values. */
    save: ({ id, round }, parts) =>
      change(
        id,
        {
          round,
          values: JSON.stringify({ ...partsOf({ id, round }), ...parts }),
        },
        SYNC_AFTER_MS,
      ),
    discard: (id) =>
      current(id) &&
      change(id, { round: current(id).round, discarded: true }, 0),
    start() {
      running = true;
      const watching = storage.readAll("draft/").then((saved) => {
        store.setState({
          byId: Object.fromEntries(saved.map((draft) => [draft.id, draft])),
          loaded: true,
        });
        saved.forEach(({ id }) => sync(id));
        return backend.watch({ collection: path }, reconcile, () =>
          store.setState({ heardServer: true }),
        );
      });
      return () => {
        running = false;
        timers.forEach((timer) => clearTimeout(timer));
        watching.then((stop) => stop());
      };
    },
  };
}
