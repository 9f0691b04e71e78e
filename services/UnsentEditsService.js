import { createStore } from "zustand";
import {
  dealToForm,
  describeUnsentEdits,
  findLatestSubmission,
} from "@gablemark/domain";
import { buildTimelineQuery } from "./DealService";
import mergeDraftValues from "./mergeDraftValues";
import { getBaseParts, listOwnFileKeys, parseParts } from "./rebaseDraft";

/**
 * Edits to a deal's draft that were only on this device when another device submitted it.
 * @typedef {object} UnsentEdits
 * @property {string} id
 * @property {string} dealId
 * @property {string} address
 * @property {string[]} lines One for each changed field.
 * @property {object[]} photos
 * @property {object[]} documents
 * @property {string[]} ownFileKeys The files that were added in the draft. Any other belongs to an earlier submission.
 * @property {number} [sentMessageCount] Set from the first attempt to send them.
 */

/** Stores UnsentEdits on the device until the user sends or discards them. */
export function createUnsentEdits({ backend, storage }) {
  const store = createStore(() => ({ byId: {} }));

  const addToStore = (edits) =>
    store.setState(({ byId }) => ({ byId: { ...byId, [edits.id]: edits } }));

  async function saveEdits(edits) {
    await storage.write(`unsent-edits/${edits.id}`, edits);
    addToStore(edits);
  }

  return {
    store,
    save: saveEdits,

    /** Stores whatever `draft` changed that the submission lacks. */
    async saveFromDraft(draft) {
      const editedValues = parseParts(draft).deal;
      if (!editedValues) return;
      const { content, replies } = findLatestSubmission(
        await backend.list(buildTimelineQuery(draft.id)),
      );
      const submittedValues = { ...dealToForm(content), replies };
      const description = describeUnsentEdits(
        submittedValues,
        mergeDraftValues({
          base: getBaseParts(draft).deal,
          local: editedValues,
          remote: submittedValues,
        }),
      );
      if (!description) return;

      await saveEdits({
        ...description,
        id: `${draft.id}/${draft.round}`,
        dealId: draft.id,
        address: content.address,
        ownFileKeys: listOwnFileKeys(parseParts(draft)),
      });
    },

    async remove(id) {
      await storage.remove(`unsent-edits/${id}`);
      store.setState(({ byId: { [id]: removed, ...byId } }) => ({ byId }));
    },

    async restore() {
      (await storage.readAll("unsent-edits/")).forEach(addToStore);
    },
  };
}
