import { addressKeysMigration } from "./addressKeys.js";
import { contractsMigration } from "./contracts.js";
import { reviewDraftExpiryMigration } from "./reviewDraftExpiry.js";
import {
  bookedShowingsMigration,
  bookingDeadlinesMigration,
  dealHoldsMigration,
  movedShowingMutesMigration,
} from "./showings.js";
import { attributeDecisions, indexDeals, indexUsers } from "./reviewTeam.js";
import { wholesalersMigration } from "./wholesalers.js";

/**
 * @typedef {object} Migration
 * @property {number} number Identifies its progress document, so it never changes after a release.
 * @property {string} description
 * @property {string} collectionId Every document in collections with this id is visited.
 * @property {(context: object, document: object, path: string) => Promise<Array[]> | Array[]} listWrites
 *   Returns `[path, fields]` entries to merge. It may read through `context` but not write,
 *   and must leave a document that the current release wrote unchanged.
 */

/**
 * In order of `number`. A field that only needs a default belongs in
 * functions/domain/stored.js; one that a query or rule reads needs a migration.
 * @type {Migration[]}
 */
export const MIGRATIONS = [
  { number: 1, ...bookedShowingsMigration },
  { number: 2, ...dealHoldsMigration },
  { number: 3, ...bookingDeadlinesMigration },
  { number: 4, ...indexDeals },
  { number: 5, ...indexUsers },
  { number: 6, ...attributeDecisions },
  { number: 7, ...contractsMigration },
  { number: 8, ...reviewDraftExpiryMigration },
  { number: 9, ...addressKeysMigration },
  { number: 10, ...wholesalersMigration },
  { number: 11, ...movedShowingMutesMigration },
];
