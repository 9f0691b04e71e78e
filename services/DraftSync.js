import { randomUUID } from "expo-crypto";
import { getServerTime } from "./ClockService";
import {
  hasRemoteChanged,
  rebaseDraft,
  toBase,
  toSyncedDraft,
} from "./rebaseDraft";

/**
 * Exchanges one draft at a time with the server: read, merge, write.
 *
 * kind         the entry of DRAFT_KINDS, with its collection's `path`
 * localDrafts  { get, put, remove }, on the device
 * onMissedSubmission(draft)  stores a draft's unsynced edits elsewhere, before it is removed
 * onRemoteDeletion(id)       another device deleted a draft that had no edits here
 */
export function createDraftSync({
  backend,
  kind,
  localDrafts,
  onMissedSubmission,
  onRemoteDeletion,
}) {
  const toPath = (id) => `${kind.path}/${id}`;

  async function isSubmitted(transaction, { id, round }) {
    if (!kind.submittedTo) return false;
    const document = await transaction.read(`${kind.submittedTo}/${id}`);
    return document?.round > round;
  }

  function replaceDraft(id, draft) {
    if (draft) localDrafts.put(draft);
    else localDrafts.remove(id);
  }

  // The user can edit during each await, so the local draft is read again after one.
  async function pullDraft(transaction, id, remote) {
    const { round } = localDrafts.get(id);
    const isRoundOver =
      remote?.round !== round &&
      (await isSubmitted(transaction, { id, round }));
    const local = localDrafts.get(id);

    if (isRoundOver && local.round === round) {
      if (!local.synced && !local.discarded) await onMissedSubmission(local);
      replaceDraft(id, remote && toSyncedDraft(remote));
    } else if (hasRemoteChanged(local, remote)) {
      replaceDraft(id, rebaseDraft(local, remote, kind));
      if (local.synced && !remote) onRemoteDeletion(id);
    }
  }

  /** Returns the document that it wrote, or null for a deletion. */
  function pushDraft(transaction, draft, remote) {
    const { id, values, round, savedAt } = draft;
    if (draft.discarded) {
      transaction.remove(toPath(id));
      return null;
    }
    const document = {
      values,
      round,
      savedAt,
      revision: randomUUID(),
      baseRevision: remote?.revision ?? null,
      ...(kind.ttlMs && { expiresAt: new Date(getServerTime() + kind.ttlMs) }),
    };
    transaction.set(toPath(id), document);
    localDrafts.put({
      ...draft,
      base: remote && toBase(remote),
      sentRevisions: [...(draft.sentRevisions ?? []), document.revision],
    });
    return document;
  }

  function acknowledgeWrite(id, document) {
    const local = localDrafts.get(id);
    // A discarded draft has no `values`.
    if (local.values === document?.values)
      replaceDraft(id, document && toSyncedDraft({ id, ...document }));
    else
      localDrafts.put({
        ...local,
        base: document && toBase(document),
        sentRevisions: [],
      });
  }

  async function exchangeDraft(id) {
    const write = await backend.transact(async (transaction) => {
      if (!localDrafts.get(id)) return null;
      const remote = await transaction.read(toPath(id));
      await pullDraft(transaction, id, remote);
      const draft = localDrafts.get(id);
      if (!draft || draft.synced) return null;
      return { document: pushDraft(transaction, draft, remote) };
    });
    if (write) acknowledgeWrite(id, write.document);
  }

  return {
    /** Rejects if the server can't be reached or refuses the draft. Calls for one id must not overlap. */
    async syncDraft(id) {
      try {
        await exchangeDraft(id);
      } catch (error) {
        // The rules deny a stale baseRevision: another device wrote after the read.
        if (error.code !== "permission-denied") throw error;
        await exchangeDraft(id);
      }
    },
    /** Asks the server, since the draft may have been sent from another device or by a call whose response was lost. */
    wasSent: (draft) =>
      backend.transact((transaction) => isSubmitted(transaction, draft)),
  };
}
