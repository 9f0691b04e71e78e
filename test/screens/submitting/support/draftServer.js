const getId = (path) => path.split("/").at(-1);

/** Models the dealDrafts collection and its security rules, for several clients. */
export function createDraftServer() {
  const drafts = new Map();
  const dealRounds = new Map();
  const emitters = new Set();
  const emitToAll = () => emitters.forEach((emitSnapshot) => emitSnapshot());

  const isAllowed = (id, { round, savedAt }) =>
    round === (dealRounds.get(id) ?? 0) &&
    savedAt >= (drafts.get(id)?.savedAt ?? 0);

  /** Like Firestore, a client queues writes offline and echoes them to its own listener. */
  function createClient() {
    const pendingWrites = new Map();
    const onlineCallbacks = [];
    let isOnline = true;
    let listener;

    const emitSnapshot = () =>
      listener?.({
        data: [
          ...new Map([...(isOnline ? drafts : []), ...pendingWrites]).values(),
        ],
        confirmed: isOnline,
      });
    const waitUntilOnline = () =>
      isOnline || new Promise((resolve) => onlineCallbacks.push(resolve));
    emitters.add(emitSnapshot);

    return {
      setOnline(value) {
        isOnline = value;
        if (isOnline) onlineCallbacks.splice(0).forEach((resolve) => resolve());
        // Queued writes reach the server before the listener has caught up.
        setTimeout(emitSnapshot, 50);
      },
      watch(source, onSnapshot) {
        listener = onSnapshot;
        emitSnapshot();
        return () => (listener = null);
      },
      set: jest.fn(async (path, fields) => {
        const draft = { id: getId(path), ...fields };
        pendingWrites.set(draft.id, draft);
        emitSnapshot();
        await waitUntilOnline();
        const isAccepted = isAllowed(draft.id, draft);
        if (isAccepted) drafts.set(draft.id, draft);
        pendingWrites.delete(draft.id);
        emitToAll();
        if (!isAccepted) throw new Error("permission-denied");
      }),
      async remove(path) {
        await waitUntilOnline();
        drafts.delete(getId(path));
        emitToAll();
      },
      async read(path) {
        const round = dealRounds.get(getId(path));
        return round ? { round } : null;
      },
    };
  }

  return {
    createClient,
    getValues: (id) =>
      drafts.has(id) ? JSON.parse(drafts.get(id).values) : null,
    submitDeal(id) {
      dealRounds.set(id, 1);
      drafts.delete(id);
      emitToAll();
    },
  };
}
