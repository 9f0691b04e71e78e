import { randomInt } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import { CODE_LENGTH, DAY, HOUR, throwIf } from "@gablemark/domain";
import { createSignature, isSameSignature } from "../lib/signatures.js";
import { readPath, readPaths, transact } from "../lib/store.js";
import {
  getAttemptErrorReason,
  getCodeExpiry,
  getSendErrorReason,
  listRedeemableSends,
  pruneSignInLog,
} from "./signInLimits.js";

// Codes, email addresses and IP addresses are stored only as HMACs.

const getClientId = (context) =>
  createSignature(context, "client", context.clientNetwork).slice(0, 16);

const getLogPath = (context, email) =>
  `signInCodes/${createSignature(context, email)}`;

const getTotalCounterPath = ({ now }) =>
  `mailTallies/${Math.floor(now / HOUR)}`;

const getClientCounterPath = (context) =>
  `${getTotalCounterPath(context)}_${getClientId(context)}`;

/** Runs `change(context, { log, clientId, clientCounter })` in a transaction. */
const transactSignIn = (server, email, change) =>
  transact(server, async (context) => {
    const [storedLog, clientCounter] = await readPaths(context, [
      getLogPath(context, email),
      getClientCounterPath(context),
    ]);
    return change(context, {
      log: pruneSignInLog(storedLog, context.now),
      clientId: getClientId(context),
      clientCounter,
    });
  });

function writeLog(context, email, log) {
  const { db, tx, now } = context;
  tx.set(db.doc(getLogPath(context, email)), {
    ...log,
    expiresAt: new Date(now + DAY),
  });
}

function incrementCounter({ db, tx, now }, path, field, amount) {
  tx.set(
    db.doc(path),
    { [field]: FieldValue.increment(amount), expiresAt: new Date(now + DAY) },
    { merge: true },
  );
}

/** Stores and counts a new code. Resolves to `{ code, hash }`. */
export async function issueCode(server, email) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const hash = createSignature(server, email, code);
  // Read outside the transaction, or every sign-in would queue on this one document.
  const totalCounter = await readPath(server, getTotalCounterPath(server));
  await transactSignIn(server, email, (context, state) => {
    const { log, clientId } = state;
    const errorReason = getSendErrorReason(state, totalCounter, context.now);
    throwIf(errorReason, errorReason);
    const send = { hash, clientId, sentAt: context.now, isUnconfirmed: false };
    writeLog(context, email, { ...log, sends: [...log.sends, send] });
    incrementCounter(context, getClientCounterPath(context), "sent", 1);
    incrementCounter(context, getTotalCounterPath(context), "sent", 1);
  });
  return { code, hash };
}

/**
 * Takes a code whose mail failed out of the counts. It stays valid only if the mail `mayArrive`.
 * Then, or if `isAddressRefused`, it still counts for its client, which could otherwise fill the mail queue.
 */
export const refundCode = (
  server,
  email,
  hash,
  { mayArrive, isAddressRefused },
) =>
  transactSignIn(server, email, (context, { log }) => {
    const sends = mayArrive
      ? log.sends.map((send) =>
          send.hash === hash ? { ...send, isUnconfirmed: true } : send,
        )
      : log.sends.filter((send) => send.hash !== hash);
    writeLog(context, email, { ...log, sends });
    incrementCounter(context, getTotalCounterPath(context), "sent", -1);
    if (!isAddressRefused && !mayArrive)
      incrementCounter(context, getClientCounterPath(context), "sent", -1);
  });

/** Returns the error reason or null. It does not throw, so that a wrong attempt is committed. */
function applyAttempt(context, state, { email, code }) {
  const { now, requestId } = context;
  const { log, clientId } = state;
  const requestHash = createSignature(context, email, code, requestId);
  // The retry of a request whose reply was lost.
  if (log.redemption && isSameSignature(log.redemption.hash, requestHash))
    return null;

  const sends = listRedeemableSends(state, now);
  if (sends.length === 0) return "code_expired";
  const errorReason = getAttemptErrorReason(state);
  if (errorReason) return errorReason;

  const hash = createSignature(context, email, code);
  const match = sends.find((send) => isSameSignature(send.hash, hash));
  if (match) {
    const redemption = requestId
      ? { hash: requestHash, expiresAt: getCodeExpiry(match) }
      : null;
    writeLog(context, email, { ...log, sends: [], redemption });
    return null;
  }
  const hashes = sends.map((send) => send.hash);
  writeLog(context, email, {
    ...log,
    wrongAttempts: [
      ...log.wrongAttempts,
      { clientId, attemptedAt: now, hashes },
    ],
  });
  incrementCounter(context, getClientCounterPath(context), "wrong", 1);
  return "code_wrong";
}

/** Uses the code up. Only a request with the same `requestId` can repeat it. */
export async function redeemCode(server, { email, code }) {
  const errorReason = await transactSignIn(server, email, (context, state) =>
    applyAttempt(context, state, { email, code }),
  );
  throwIf(errorReason, errorReason);
}
