import { CODE_RESEND_SECONDS, DAY, MINUTE } from "@gablemark/domain";

// A client is an IP address. Each limit on an email address, or on everyone, is several
// times the share of one client, so that no client alone can use it up.

/**
 * @typedef {object} SignInLog The last 24 hours of one email address, oldest first.
 * @property {{ hash: string, clientId: string, sentAt: number, isUnconfirmed: boolean }[]} sends
 *   The codes since the last sign-in. An unconfirmed one may not have been mailed.
 * @property {{ clientId: string, attemptedAt: number, hashes: string[] }[]} wrongAttempts
 *   `hashes` are the codes that the attempt was compared with.
 * @property {{ hash: string, expiresAt: number } | null} redemption The request that last signed in.
 *
 * @typedef {{ sent?: number, wrong?: number } | null} HourlyCounter
 */

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const DAILY_ADDRESS_LIMITS = {
  sends: { perClient: 10, total: 60 },
  wrongAttempts: { perClient: 15, total: 90 },
};

/** Across all addresses. High enough for the many phones behind one carrier's IP address. */
const HOURLY_CLIENT_LIMITS = { sent: 200, wrong: 200 };

const MAX_CODES_PER_HOUR = 2_000;

export const getCodeExpiry = ({ sentAt }) =>
  sentAt + CODE_LIFETIME_MINUTES * MINUTE;

/** @returns {SignInLog} The `stored` log without the entries that no longer count. */
export function pruneSignInLog(stored, now) {
  const { sends = [], wrongAttempts = [], redemption = null } = stored ?? {};
  return {
    sends: sends.filter((send) =>
      send.isUnconfirmed ? now <= getCodeExpiry(send) : now - send.sentAt < DAY,
    ),
    wrongAttempts: wrongAttempts.filter(
      ({ attemptedAt }) => now - attemptedAt < DAY,
    ),
    redemption: now <= redemption?.expiresAt ? redemption : null,
  };
}

const filterByClient = (entries, clientId) =>
  entries.filter((entry) => entry.clientId === clientId);

const isAtLimit = (entries, clientId, { perClient, total }) =>
  entries.length >= total ||
  filterByClient(entries, clientId).length >= perClient;

/** The error reason that stops the client from entering a code, or null. */
export function getAttemptErrorReason({ log, clientId, clientCounter }) {
  if (
    isAtLimit(log.wrongAttempts, clientId, DAILY_ADDRESS_LIMITS.wrongAttempts)
  )
    return "code_limit";
  return clientCounter?.wrong >= HOURLY_CLIENT_LIMITS.wrong
    ? "network_limit"
    : null;
}

/** The error reason that stops the client from requesting a code, or null. */
export function getSendErrorReason(state, totalCounter, now) {
  const { log, clientId, clientCounter } = state;
  const confirmedSends = log.sends.filter((send) => !send.isUnconfirmed);
  const lastSend = filterByClient(log.sends, clientId).at(-1);
  const attemptErrorReason = getAttemptErrorReason(state);
  if (attemptErrorReason) return attemptErrorReason;
  if (isAtLimit(confirmedSends, clientId, DAILY_ADDRESS_LIMITS.sends))
    return "code_limit";
  if (clientCounter?.sent >= HOURLY_CLIENT_LIMITS.sent) return "network_limit";
  if (totalCounter?.sent >= MAX_CODES_PER_HOUR) return "mail_busy";
  if (lastSend && now - lastSend.sentAt < CODE_RESEND_SECONDS * 1000)
    return "code_too_soon";
  return null;
}

/**
 * The codes that the client may enter: its own latest, which neither a stranger's request nor
 * an unconfirmed mail replaces, and the address's latest, for a phone that has changed networks.
 */
export function listRedeemableSends({ log, clientId }, now) {
  const attempts = filterByClient(log.wrongAttempts, clientId);
  const countAttempts = ({ hash }) =>
    attempts.filter(({ hashes }) => hashes.includes(hash)).length;
  const ownSends = filterByClient(log.sends, clientId);
  const latestSends = new Set([
    ownSends.at(-1),
    ownSends.findLast((send) => !send.isUnconfirmed),
    log.sends.at(-1),
  ]);
  return [...latestSends].filter(
    (send) =>
      send &&
      now <= getCodeExpiry(send) &&
      countAttempts(send) < MAX_ATTEMPTS_PER_CODE,
  );
}
