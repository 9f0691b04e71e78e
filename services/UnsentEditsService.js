import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import {
  buildApplicationForm,
  dealToForm,
  describeUnsentApplicationEdits,
  describeUnsentEdits,
  findLatestSubmission,
  subtractValues,
} from "@gablemark/domain";
import { buildQualificationQuery } from "./AccountService";
import { buildTimelineQuery } from "./DealService";
import mergeDraftValues from "./mergeDraftValues";
import { getBaseParts, listOwnFileKeys, parseParts } from "./rebaseDraft";

/**
 * Edits to a deal's or an application's draft that were only on this device when another device submitted it.
 * @typedef {object} UnsentEdits
 * @property {string} id
 * @property {string} draftId The deal's id, or the applicant's uid.
 * @property {number} round The draft's.
 * @property {string} subject Completes "Your edits to".
 * @property {string[]} lines One for each changed field.
 * @property {object[]} photos
 * @property {object[]} documents
 * @property {string[]} ownFileKeys The files that were added in the draft. Any other belongs to an earlier submission.
 * @property {number} [sentMessageCount] Set from the first attempt to send them.
 */

async function readSubmittedDeal(backend, dealId) {
  const { content, replies } = findLatestSubmission(
    await backend.list(buildTimelineQuery(dealId)),
  );
  return {
    subject: content.address,
    values: { ...dealToForm(content), replies },
  };
}

async function readSubmittedApplication(backend, uid) {
  const application = await backend.read(buildQualificationQuery(uid).doc);
  return {
    subject: "your application",
    values: buildApplicationForm(application),
  };
}

/** By role. `part` names the form in its draft. */
const SUBMITTED_FORMS = {
  wholesaler: {
    part: "deal",
    readSubmission: readSubmittedDeal,
    describeEdits: describeUnsentEdits,
  },
  buyer: {
    part: "application",
    readSubmission: readSubmittedApplication,
    describeEdits: describeUnsentApplicationEdits,
  },
};

const combineLists = (earlier, later) => [
  ...earlier,
  ...subtractValues(later, earlier),
];

/** A picker can add files after the first edits were stored. */
const combineEdits = (earlier, later) => ({
  ...earlier,
  lines: combineLists(earlier.lines, later.lines),
  photos: combineLists(earlier.photos, later.photos),
  documents: combineLists(earlier.documents, later.documents),
  ownFileKeys: combineLists(earlier.ownFileKeys, later.ownFileKeys),
});

/** Stores UnsentEdits on the device until the user sends or discards them. */
export function createUnsentEdits({ backend, storage, role }) {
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
      const { part, readSubmission, describeEdits } = SUBMITTED_FORMS[role];
      const editedValues = parseParts(draft)[part];
      if (!editedValues) return;
      const { subject, values: submittedValues } = await readSubmission(
        backend,
        draft.id,
      );
      const description = describeEdits(
        submittedValues,
        mergeDraftValues({
          base: getBaseParts(draft)[part],
          local: editedValues,
          remote: submittedValues,
        }),
      );
      if (!description) return;

      const edits = {
        ...description,
        id: randomUUID(),
        draftId: draft.id,
        round: draft.round,
        subject,
        ownFileKeys: listOwnFileKeys(parseParts(draft)),
      };
      const earlierEdits = Object.values(store.getState().byId).find(
        ({ draftId, round, sentMessageCount }) =>
          draftId === draft.id &&
          round === draft.round &&
          sentMessageCount === undefined,
      );
      await saveEdits(earlierEdits ? combineEdits(earlierEdits, edits) : edits);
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
