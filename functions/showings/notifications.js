import {
  canChangeShowing,
  describeShowingChange,
  isHeld,
} from "@gablemark/domain";
import { formatZonedTime } from "../lib/propertyTime.js";
import { readPath } from "../lib/store.js";
import { notify } from "../notifications/notify.js";

/**
 * @typedef {object} ShowingMessage
 * @property {string} kind
 * @property {string} [title] Replaces the kind's title.
 * @property {string} [note] A sentence to follow the address and time.
 * @property {number} [previousStart] For a showing that moved.
 */

/** @param {ShowingMessage} message */
export function notifyOfShowing(context, userId, showing, message) {
  const { note = "", previousStart = null, ...heading } = message;
  const { id: showingId, dealId, address, start, timeZone } = showing;
  const showingChange = { start, previousStart, timeZone, note };
  notify(context, {
    ...heading,
    userId,
    dealId,
    showingId,
    address,
    showingChange,
    body: describeShowingChange({ address, showingChange }, (time) =>
      formatZonedTime(timeZone, time),
    ),
  });
}

/** Replaces the message's own note, because a reviewer's explanation can name the buyer. */
export function notifyWholesaler(context, showing, message) {
  const note =
    showing.occupancy === "occupied" ? "Please let the occupant know." : "";
  notifyOfShowing(context, showing.wholesalerId, showing, { ...message, note });
}

/** False once a later change, or the showing's start, has made `notification` untrue. */
export async function isShowingNotificationCurrent(server, notification) {
  const { kind, showingId, showingChange } = notification;
  if (kind === "showing_cancelled") return true;
  const showing = await readPath(server, `showings/${showingId}`);
  // A notification from format 1 has no `showingChange`.
  if (showingChange && showingChange.start !== showing.start) return false;
  return kind === "access_changed"
    ? isHeld(showing, server.now)
    : canChangeShowing(showing, server.now);
}
