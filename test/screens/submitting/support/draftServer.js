const getId = (path) => path.split("/").at(-1);

const createError = (code) => Object.assign(new Error(code), { code });

/** Models one user's drafts collection and its security rules, for several clients. */
export function createDraftServer() {
  const drafts = new Map();
  const dealRounds = new Map();
  const emitters = new Set();
  const emitToAll = () => emitters.forEach((emitSnapshot) => emitSnapshot());

  function isAllowed(path, { round, baseRevision }) {
    const id = getId(path);
    const isCurrentRound =
      path.includes("/reviewDrafts/") || round === (dealRounds.get(id) ?? 0);
    return (
      isCurrentRound && baseRevision === (drafts.get(id)?.revision ?? null)
    );
  }

  async function readDocument(path) {
    const id = getId(path);
    if (!path.startsWith("deals/")) return drafts.get(id) ?? null;
    return dealRounds.has(id) ? { round: dealRounds.get(id) } : null;
  }

  function commitWrite({ path, fields }) {
    if (path.includes("/files/")) return;
    const id = getId(path);
    if (!fields) drafts.delete(id);
    else if (isAllowed(path, fields)) drafts.set(id, { id, ...fields });
    else throw createError("permission-denied");
    emitToAll();
  }

  function createClient() {
    let isOnline = true;
    let shouldDropResponse = false;

    return {
      setOnline(value) {
        isOnline = value;
        emitToAll();
      },
      dropNextResponse() {
        shouldDropResponse = true;
      },
      watch(query, onSnapshot) {
        function emitSnapshot() {
          const visible = isOnline ? drafts : new Map();
          const data = query.doc
            ? (visible.get(getId(query.doc)) ?? null)
            : [...visible.values()];
          onSnapshot({ data, confirmed: isOnline });
        }
        emitters.add(emitSnapshot);
        emitSnapshot();
        return () => emitters.delete(emitSnapshot);
      },
      transact: jest.fn(async (callback) => {
        if (!isOnline) throw createError("unavailable");
        const writes = [];
        const result = await callback({
          read: readDocument,
          set: (path, fields) => writes.push({ path, fields }),
          remove: (path) => writes.push({ path }),
        });
        writes.forEach(commitWrite);
        if (shouldDropResponse) {
          shouldDropResponse = false;
          throw createError("unavailable");
        }
        return result;
      }),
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
