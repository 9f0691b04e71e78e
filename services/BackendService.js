import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from "firebase/auth";
import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { httpsCallable } from "firebase/functions";
import { fromSnapshot } from "@gablemark/domain";

const CALL_TIMEOUT_MS = 30_000;

/**
 * The app's one door to Firebase. The other services describe what to read as
 * plain data, a "source": { doc } or { collection, where, orderBy, limit }.
 */
export function createBackend({ auth, db, functions }) {
  const resolve = (source) =>
    source.doc
      ? doc(db, source.doc)
      : query(
          collection(db, source.collection),
          ...(source.where ?? []).map((clause) => where(...clause)),
          ...(source.orderBy ? [orderBy(...source.orderBy)] : []),
          ...(source.limit ? [limit(source.limit)] : []),
        );

  return {
    /** `confirmed` is false until the server has answered: offline, a listener reports an empty cache. */
    watch: (source, onData, onError) =>
      onSnapshot(
        resolve(source),
        { includeMetadataChanges: true },
        (snapshot) =>
          onData({
            data: source.doc
              ? fromSnapshot(snapshot)
              : snapshot.docs.map(fromSnapshot),
            confirmed: !snapshot.metadata.fromCache,
          }),
        onError,
      ),
    read: async (path) => fromSnapshot(await getDocFromServer(doc(db, path))),
    list: async (source) =>
      (await getDocsFromServer(resolve(source))).docs.map(fromSnapshot),
    count: async (source) =>
      (await getCountFromServer(resolve(source))).data().count,
    set: (path, fields, { stamp } = {}) =>
      setDoc(
        doc(db, path),
        stamp ? { ...fields, [stamp]: serverTimestamp() } : fields,
      ),
    update: (path, fields) => updateDoc(doc(db, path), fields),
    remove: (path) => deleteDoc(doc(db, path)),

    /** `name` is "subject.action". */
    async call(name, input = {}, requestId) {
      const [subject, action] = name.split(".");
      const send = httpsCallable(functions, subject, {
        timeout: CALL_TIMEOUT_MS,
      });
      return (await send({ action, input, ...(requestId && { requestId }) }))
        .data;
    },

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
