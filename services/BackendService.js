import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from "firebase/auth";
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as buildQuery,
  runTransaction,
  serverTimestamp,
  setDoc,
  updateDoc,
  waitForPendingWrites,
  where,
} from "firebase/firestore";
import { httpsCallable } from "firebase/functions";
import { fromSnapshot } from "@gablemark/domain";
import pTimeout from "p-timeout";
import { monitorCalls } from "./CallMonitor";

const CALL_TIMEOUT_MS = 30_000;

const MAX_TRANSACTION_ATTEMPTS = 5;
const CONFLICT_CODES = ["aborted", "already-exists", "failed-precondition"];

/**
 * @typedef {object} Transaction
 * @property {(path: string) => Promise<?object>} read Every read must precede the first write.
 * @property {(path: string, fields: object) => void} set
 * @property {(path: string, fields: object) => void} update
 * @property {(path: string) => void} remove
 */

/** The app's only interface to Firebase. The other services describe each read as a Query, which is plain data. */
export function createBackend({ auth, db, functions }) {
  const toFirestoreQuery = (query) =>
    query.doc
      ? doc(db, query.doc)
      : buildQuery(
          collection(db, query.collection),
          ...(query.where ?? []).map((clause) => where(...clause)),
          ...(query.orderBy ? [orderBy(...query.orderBy)] : []),
          ...(query.limit ? [limit(query.limit)] : []),
        );

  const countDocuments = async (query) =>
    (await getCountFromServer(toFirestoreQuery(query))).data().count;

  /** @returns {Transaction} */
  const wrapTransaction = (transaction) => ({
    read: async (path) => fromSnapshot(await transaction.get(doc(db, path))),
    set: (path, fields) => transaction.set(doc(db, path), fields),
    update: (path, fields) => transaction.update(doc(db, path), fields),
    remove: (path) => transaction.delete(doc(db, path)),
  });

  /**
   * A write made here is never queued, and never shown before the server has accepted it.
   * Only a conflict is retried: the SDK's own retries would also repeat a request that timed out.
   * @param {(transaction: Transaction) => Promise<any>} callback
   */
  async function transact(callback, attempt = 1) {
    try {
      return await runTransaction(
        db,
        async (transaction) => callback(wrapTransaction(transaction)),
        { maxAttempts: 1 },
      );
    } catch (error) {
      const isConflict = CONFLICT_CODES.includes(error.code);
      if (!isConflict || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
      return transact(callback, attempt + 1);
    }
  }

  /** `name` is "subject.action". */
  async function sendCall(name, input = {}, requestId) {
    const [subject, action] = name.split(".");
    const callable = httpsCallable(functions, subject, {
      timeout: CALL_TIMEOUT_MS,
    });
    const request = { action, input, ...(requestId && { requestId }) };
    return (await callable(request)).data;
  }

  const { call, isResponseOverdue } = monitorCalls(sendCall);

  return {
    /** `confirmed` is false until the server has answered: offline, a listener reports an empty cache. */
    watch: (query, onData, onError) =>
      onSnapshot(
        toFirestoreQuery(query),
        { includeMetadataChanges: true },
        (snapshot) =>
          onData({
            data: query.doc
              ? fromSnapshot(snapshot)
              : snapshot.docs.map(fromSnapshot),
            confirmed: !snapshot.metadata.fromCache,
          }),
        onError,
      ),
    read: async (path) => fromSnapshot(await getDocFromServer(doc(db, path))),
    list: async (query) =>
      (await getDocsFromServer(toFirestoreQuery(query))).docs.map(fromSnapshot),
    count: countDocuments,

    // These three show in listeners at once and wait in memory for a connection,
    // so they suit only writes that may be lost when the app closes.
    set: (path, fields, { stamp } = {}) =>
      setDoc(
        doc(db, path),
        stamp ? { ...fields, [stamp]: serverTimestamp() } : fields,
      ),
    update: (path, fields) => updateDoc(doc(db, path), fields),
    remove: (path) => deleteDoc(doc(db, path)),
    waitForWrites: () =>
      pTimeout(waitForPendingWrites(db), { milliseconds: CALL_TIMEOUT_MS }),

    transact,

    /**
     * Counts an empty, public collection: the cheapest request that has no cold start.
     * The functions are checked too, but only while a call has had no response.
     */
    async ping() {
      if (isResponseOverdue()) await call("accounts.getTime");
      await countDocuments({ collection: "heartbeat" });
    },
    disconnect: () => disableNetwork(db),
    /** Restarts Firestore's streams, which also ends their backoff. The SDK runs both steps in order. */
    reconnect: () => Promise.all([disableNetwork(db), enableNetwork(db)]),

    call,

    watchIdentity: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(
          user && {
            uid: user.uid,
            email: user.email,
            readRole: async ({ refresh } = {}) =>
              (await user.getIdTokenResult(refresh)).claims.role,
          },
        ),
      ),
    signIn: (token) => signInWithCustomToken(auth, token),
    signOut: () => signOut(auth),
  };
}
