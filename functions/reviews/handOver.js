import { z } from "zod/v3";
import {
  asTyped,
  getReviewPartName,
  hasEditedSystems,
  idField,
  listCorrectionPartNames,
  mapSystems,
  pickReportFigures,
  readReviewValues,
  reportDraftSchema,
  SYSTEM_COUNT,
  throwIf,
  versionField,
  wereRepairsItemized,
} from "@gablemark/domain";
import { dealInput, requireVisible } from "../deals/transitionDeal.js";
import { readPath } from "../lib/store.js";
import { readsReview } from "./claims.js";
import { getDealAndReviewReads, sharePhotos } from "./decisions.js";

// Only its owner reads or writes a draft. A colleague gets a copy from these
// actions, as { figures, report } in the form's text, and saves it as their own.

/** Shows colleagues how far the caller's report, or their correction of a live one, has got. */
export const recordProgress = {
  allowedRoles: ["reviewer"],
  input: dealInput({
    round: versionField,
    systemsDone: z.number().int().min(0).max(SYSTEM_COUNT),
    isCorrection: z.boolean().default(false),
  }),
  reads: readsReview,
  change({ db, tx, uid, input }, { review }) {
    throwIf(!review, "not_found");
    const expectedStatus = input.isCorrection ? "live" : "submitted";
    if (review.status !== expectedStatus || review.round !== input.round)
      return;
    tx.update(db.doc(`reviews/${review.id}`), {
      startedReports: { ...review.startedReports, [uid]: input.systemsDone },
    });
  },
};

/** Stops showing a reviewer's progress on a deal, before their draft of it is erased. */
export async function clearReportProgress(server, dealId, reviewerId) {
  const path = `reviews/${dealId}`;
  const review = await readPath(server, path);
  if (review?.startedReports[reviewerId] > 0)
    await server.db
      .doc(path)
      .set({ startedReports: { [reviewerId]: 0 } }, { merge: true });
}

const allowReportPhotos = ({ db, tx, input }, report) =>
  tx.set(
    db.doc(`reviews/${input.dealId}`),
    sharePhotos(Object.values(report.systems)),
    { merge: true },
  );

const omitPendingPhotos = (report, files = {}) => ({
  ...report,
  systems: mapSystems((system) => ({
    ...report.systems[system],
    photoKeys: report.systems[system].photoKeys.filter(
      (key) => files[key] !== false,
    ),
  })),
});

/** A colleague's figures and report for the current round. Their unsent advice is not copied. */
export const copyColleagueReport = {
  allowedRoles: ["reviewer"],
  input: dealInput({ reviewerId: idField }),
  reads: (input) => ({
    ...readsReview(input),
    draft: `users/${input.reviewerId}/reviewDrafts/${input.dealId}`,
  }),
  change(context, { review, draft }) {
    throwIf(!review, "not_found");
    const parts = JSON.parse(draft?.values ?? "{}");
    const { round } = review;
    const hasReport =
      getReviewPartName("report", round) in parts ||
      listCorrectionPartNames(parts).length > 0;
    throwIf(!hasReport, "report_unavailable");
    const values = readReviewValues({ parts, round, review });
    // The rules don't check a draft's shape.
    const parsed = reportDraftSchema.safeParse(values.report);
    throwIf(!parsed.success, "report_unavailable");
    const report = omitPendingPhotos(parsed.data, parts.files);
    allowReportPhotos(context, report);
    return { figures: values.figures, report };
  },
};

/** The figures and report that the latest decision left on another deal at the same address. `report` can be null. */
export const copyEarlierReport = {
  allowedRoles: ["reviewer"],
  input: dealInput({ sourceDealId: idField }),
  reads: (input) => ({
    ...getDealAndReviewReads(input),
    sourceDeal: `deals/${input.sourceDealId}`,
    sourceReview: `reviews/${input.sourceDealId}`,
  }),
  change(context, docs) {
    requireVisible(docs);
    const { deal, sourceDeal, sourceReview } = docs;
    throwIf(sourceDeal?.addressKey !== deal.addressKey, "not_found");
    const { carriedFigures, carriedReport } = sourceReview;
    const figures = {
      arv: asTyped(carriedFigures?.arv) || (carriedReport?.assessedArv ?? ""),
      repairs: wereRepairsItemized(sourceReview)
        ? ""
        : asTyped(carriedFigures?.repairs),
    };
    if (!hasEditedSystems(carriedReport)) return { figures, report: null };
    if (sourceDeal.wholesalerId !== deal.wholesalerId)
      return { figures, report: pickReportFigures(carriedReport) };
    allowReportPhotos(context, carriedReport);
    return { figures, report: carriedReport };
  },
};
