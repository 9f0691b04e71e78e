import { createHmac, randomInt, timingSafeEqual } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import {
  CODE_LENGTH,
  CODE_RESEND_SECONDS,
  DAY,
  HOUR,
  MINUTE,
  throwIf,
} from "@gablemark/domain";
import { readPath, transact } from "../lib/store.js";

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const UNANSWERED_SENDS_PER_DAY = 10;
const WRONG_TRIES_PER_DAY = 15;
const CODES_PER_HOUR_FOR_EVERYONE = 2_000;

const digest = ({ codeSecret }, text) =>
  createHmac("sha256", codeSecret()).update(text).digest();

const hashCode = (server, email, code) => digest(server, `${email} ${code}`);

// Keyed by a digest, so the collection holds no addresses.
const pathFor = (server, email) =>
  `signInCodes/${digest(server, email).toString("hex")}`;

export async function issueCode(server, email) {
  const { db, now } = server;
  // Read outside the transaction, or every sign-in would queue on this one document.
  const tallyPath = `mailTallies/${Math.floor(now / HOUR)}`;
  const tally = await readPath(server, tallyPath);
  throwIf(tally?.sent >= CODES_PER_HOUR_FOR_EVERYONE, "mail_busy");

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const path = pathFor(server, email);
  const expiresAt = new Date(now + DAY);
  await transact(server, async (call) => {
    const stored = await readPath(call, path);
    const day =
      stored?.dayEndsAt > now
        ? stored
        : { dayEndsAt: now + DAY, unanswered: 0, wrongTries: 0 };
    throwIf(
      day.unanswered >= UNANSWERED_SENDS_PER_DAY ||
        day.wrongTries >= WRONG_TRIES_PER_DAY,
      "code_limit",
    );
    throwIf(
      stored?.hash && now - stored.sentAt < CODE_RESEND_SECONDS * 1000,
      "code_too_soon",
    );
    call.tx.set(db.doc(path), {
      hash: hashCode(server, email, code),
      sentAt: new Date(now),
      triesLeft: TRIES_PER_CODE,
      dayEndsAt: new Date(day.dayEndsAt),
      unanswered: day.unanswered + 1,
      wrongTries: day.wrongTries,
      expiresAt,
    });
    call.tx.set(
      db.doc(tallyPath),
      { sent: FieldValue.increment(1), expiresAt },
      { merge: true },
    );
  });
  return code;
}

/** For a code that could not be mailed: it shouldn't count against the address. */
export const withdrawCode = (server, email, code) =>
  transact(server, async (call) => {
    const path = pathFor(server, email);
    const stored = await readPath(call, path);
    // The code may have been used or replaced while the mailer was pending.
    if (!stored.hash?.equals(hashCode(server, email, code))) return;
    call.tx.update(server.db.doc(path), {
      hash: null,
      unanswered: stored.unanswered - 1,
    });
  });

export async function redeemCode(server, email, code) {
  const path = pathFor(server, email);
  // The refusal is returned, not thrown, so that a wrong try is committed.
  const refusal = await transact(server, async (call) => {
    const stored = await readPath(call, path);
    if (
      !stored?.hash ||
      stored.triesLeft === 0 ||
      server.now - stored.sentAt > CODE_MINUTES * MINUTE
    ) {
      return "code_expired";
    }
    if (stored.wrongTries >= WRONG_TRIES_PER_DAY) return "code_limit";
    const isRight = timingSafeEqual(stored.hash, hashCode(server, email, code));
    call.tx.update(
      server.db.doc(path),
      isRight
        ? { hash: null, unanswered: 0 }
        : {
            triesLeft: stored.triesLeft - 1,
            wrongTries: stored.wrongTries + 1,
          },
    );
    return isRight ? null : "code_wrong";
  });
  throwIf(refusal, refusal);
}
