import { z } from "zod/v3";
import { idField, throwIf } from "@gablemark/domain";

export const startField = z.number().int().min(0).max(1e14);

export const showingInput = (fields) =>
  z.strictObject({ showingId: idField, ...fields });

export const readsShowing = ({ showingId }) => ({
  showing: `showings/${showingId}`,
});

/** Another buyer's showing answers as if it didn't exist. */
export function requireBooked({ showing, user }) {
  throwIf(
    !showing || (user.role === "buyer" && showing.buyerId !== user.id),
    "not_found",
  );
  throwIf(showing.status !== "booked", "showing_closed");
}

export function requireChangeable({ now }, docs) {
  requireBooked(docs);
  throwIf(docs.showing.start <= now, "showing_started");
}
