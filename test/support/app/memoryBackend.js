import { ActionError } from "@gablemark/domain";
import { runNamedAction } from "../../../functions/actions.js";
import { getDocument, runQuery } from "../server/documents.js";

/** As over the network, the app and the server never share an object. */
const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/**
 * Implements the interface of services/BackendService.js on an in-memory `db`.
 * `call` runs the server's real actions, and records { name, input } in `calls`.
 */
export function createMemoryBackend({ db, user }) {
  const calls = [];
  let identityListener;

  async function readQuery(query) {
    if (query.doc) return copyAsJson(await getDocument({ db }, query.doc));
    return copyAsJson(await runQuery({ db }, query));
  }

  function watchQuery(query, onData) {
    let isActive = true;
    let lastJson;
    async function emitIfChanged() {
      const data = await readQuery(query);
      if (!isActive || JSON.stringify(data) === lastJson) return;
      lastJson = JSON.stringify(data);
      onData({ data, confirmed: true });
    }
    const unsubscribe = db.subscribeToWrites(emitIfChanged);
    emitIfChanged();
    return () => {
      isActive = false;
      unsubscribe();
    };
  }

  async function callAction(name, input = {}, requestId) {
    const data = copyAsJson({ input, requestId });
    calls.push({ name, input: data.input });
    try {
      const server = { db, now: Date.now() };
      return copyAsJson(
        await runNamedAction(server, name, { uid: user?.uid, ...data }),
      );
    } catch (error) {
      if (error instanceof ActionError)
        error.details = { ...error.details, reason: error.reason };
      else console.error(`Action ${name} threw`, error);
      throw error;
    }
  }

  const documentMethods = {
    read: (path) => readQuery({ doc: path }),
    set: (path, fields, { stamp } = {}) =>
      db.doc(path).set(stamp ? { ...fields, [stamp]: Date.now() } : fields),
    update: (path, fields) => db.doc(path).update(fields),
    remove: (path) => db.doc(path).delete(),
  };

  return {
    ...documentMethods,
    calls,
    call: callAction,
    watch: watchQuery,
    list: readQuery,
    count: async (query) => (await readQuery(query)).length,
    transact: async (callback) => callback(documentMethods),
    waitForWrites: async () => {},
    ping: async () => {},
    disconnect: async () => {},
    reconnect: async () => {},
    watchIdentity(listener) {
      const readRole = async () =>
        (await readQuery({ doc: `users/${user.uid}` }))?.role;
      identityListener = listener;
      listener(user && { ...user, readRole });
      return () => {};
    },
    signOut: async () => identityListener(null),
  };
}
