import { BLANK_ADVICE_FORM } from "./advice/adviceForm.js";
import { BLANK_APPLICATION_FORM } from "./applicationForm.js";
import { CONTENT_DEFAULTS, PUBLIC_CONTENT_DEFAULTS } from "./dealFieldRules.js";
import { BLANK_DEAL_FORM } from "./dealForm.js";
import { BLANK_REPORT_FORM, mapSystems } from "./reportForm.js";
import { upgradeReviewDraft } from "./reviewDraftUpgrade.js";

// Data from an earlier release lacks the fields added since. Every read of Firestore,
// the device's cache and drafts passes through here, so no other code checks for them.

const fillReportFormDefaults = (form) => ({
  ...BLANK_REPORT_FORM,
  ...form,
  systems: mapSystems((system) => ({
    ...BLANK_REPORT_FORM.systems[system],
    ...form.systems[system],
  })),
});

/** By collection id. */
const DOCUMENT_READERS = {
  deals: (deal) => ({
    ...PUBLIC_CONTENT_DEFAULTS,
    salePrice: null,
    fellThrough: false,
    ...deal,
  }),

  buyerQualifications: (application) => ({
    earlierDenial: null,
    ...application,
  }),

  events: (event) => ({
    ...event,
    ...(event.content && {
      content: { ...CONTENT_DEFAULTS, ...event.content },
    }),
  }),

  showings: (showing) => ({
    accessRevision: 0,
    accessReadAt: null,
    ...showing,
  }),

  reviews: (review) => ({
    accessChangedAt: 0,
    addressRound: 1,
    flagReasons: [],
    startedReports: {},
    ...review,
    ...(review.carriedReport && {
      carriedReport: fillReportFormDefaults(review.carriedReport),
    }),
  }),
};

/** By part name, without its round or version suffix. */
const DRAFT_PART_READERS = {
  deal: (form) => ({ ...BLANK_DEAL_FORM, ...form }),
  application: (form) => ({ ...BLANK_APPLICATION_FORM, ...form }),
  advice: (form) => ({ ...BLANK_ADVICE_FORM, ...form }),
  report: fillReportFormDefaults,
  correction: fillReportFormDefaults,
};

export function fillDocumentDefaults(collectionId, document) {
  const readDocument = DOCUMENT_READERS[collectionId];
  return readDocument ? readDocument(document) : document;
}

/** `parts` is a draft's parsed `values`, and `round` the round that it was saved in. */
export const fillDraftDefaults = (parts, round) =>
  Object.fromEntries(
    Object.entries(upgradeReviewDraft(parts, round)).map(([name, part]) => {
      const readPart = DRAFT_PART_READERS[name.replace(/\d+$/, "")];
      return [name, readPart && part ? readPart(part) : part];
    }),
  );

/** A Firestore snapshot as the domain sees it: with its id and defaults, and times in epoch milliseconds. */
export function fromSnapshot(snapshot) {
  const data = snapshot.data();
  if (!data) return null;
  const fields = Object.entries(data).map(([name, value]) => [
    name,
    typeof value?.toMillis === "function" ? value.toMillis() : value,
  ]);
  return fillDocumentDefaults(snapshot.ref.parent.id, {
    ...Object.fromEntries(fields),
    id: snapshot.id,
  });
}
