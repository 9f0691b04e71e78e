import { idField, throwIf } from "@gablemark/domain";

/** The revision of the server's draft that the submitted content came from. */
export const draftRevisionField = idField.optional();

/**
 * Refuses content from a draft that another device has since edited or deleted. A device
 * deletes a file only after saving the draft without it, so every submitted file exists.
 */
export function requireCurrentDraft({ input }, { draft }) {
  if (!input.draftRevision) return;
  throwIf(input.draftRevision !== draft?.revision, "draft_changed");
}
