import { z } from "zod/v3";
import {
  buildDealSearchTerms,
  idField,
  listDealQueryTerms,
  listPersonQueryTerms,
  MAX_SEARCH_LENGTH,
} from "@gablemark/domain";
import { readPaths, readQuery } from "../lib/store.js";

// The caller, 12 entries, their 12 deals and 5 wholesalers make at most 30 reads.
const DEALS_PER_PAGE = 12;
const MAX_WHOLESALERS = 5;

const MAX_TIME = 9_999_999_999_999;

/**
 * Equality filters on any set of terms need no composite index, but their results
 * come in id order. This id makes that order the latest submission first.
 */
const buildEntryId = ({ id, submittedAt }) => `${MAX_TIME - submittedAt}_${id}`;

/** The `[path, fields]` of a stored deal's entry in the search index. */
export const buildSearchEntry = (deal) => [
  `searchEntries/${buildEntryId(deal)}`,
  { dealId: deal.id, searchTerms: buildDealSearchTerms(deal) },
];

/** Replaces the previous round's entry. `deal` is the stored deal before `content` is submitted. */
export function indexDealForSearch({ db, tx, now }, deal, content) {
  if (deal.round > 0) tx.delete(db.doc(`searchEntries/${buildEntryId(deal)}`));
  const [path, fields] = buildSearchEntry({
    ...content,
    id: deal.id,
    submittedAt: now,
  });
  tx.set(db.doc(path), fields);
}

const filterByTerms = (query, terms) =>
  terms.reduce(
    (filtered, term) => filtered.where(`searchTerms.${term}`, "==", true),
    query,
  );

async function findDeals(context, { text, after }) {
  const { db } = context;
  const terms = listDealQueryTerms(text);
  if (terms.length === 0) return [];
  const firstPage = filterByTerms(db.collection("searchEntries"), terms)
    .orderBy("__name__")
    .select("dealId")
    .limit(DEALS_PER_PAGE);
  const entries = await readQuery(
    context,
    after
      ? firstPage.startAfter(db.doc(`searchEntries/${buildEntryId(after)}`))
      : firstPage,
  );
  return readPaths(
    context,
    entries.map(({ dealId }) => `deals/${dealId}`),
  );
}

async function findWholesalers(context, { text, after }) {
  const terms = listPersonQueryTerms(text);
  if (after || terms.length === 0) return [];
  const wholesalers = context.db
    .collection("users")
    .where("role", "==", "wholesaler");
  const users = await readQuery(
    context,
    filterByTerms(wholesalers, terms).limit(MAX_WHOLESALERS),
  );
  return users.map(({ id, name, phone }) => ({ id, name, phone }));
}

/** Deals and wholesalers that have a word starting with each word of `text`. A result's `next` is the next page's `after`. */
export const search = {
  allowedRoles: ["reviewer"],
  input: z.strictObject({
    text: z.string().max(MAX_SEARCH_LENGTH),
    after: z
      .strictObject({
        id: idField,
        submittedAt: z.number().int().min(0).max(MAX_TIME),
      })
      .nullable()
      .default(null),
  }),
  async run(context) {
    const [deals, wholesalers] = await Promise.all([
      findDeals(context, context.input),
      findWholesalers(context, context.input),
    ]);
    const lastDeal = deals[DEALS_PER_PAGE - 1];
    return {
      deals,
      wholesalers,
      hasMoreWholesalers: wholesalers.length === MAX_WHOLESALERS,
      next: lastDeal
        ? { id: lastDeal.id, submittedAt: lastDeal.submittedAt }
        : null,
    };
  },
};
