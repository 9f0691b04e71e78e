import { randomUUID } from "expo-crypto";
import { getServerTime } from "./ClockService";
import {
  getValuesWithoutFiles,
  hasRemoteChanged,
  rebaseDraft,
  toBase,
  toSyncedDraft,
} from "./rebaseDraft";

const MAX_PENDING_WRITES = 3;

/** Also enforced by firestore.rules. */
const MAX_WRITERS = 20;

/**
 * Exchanges one draft at a time with the server: read, merge, write. The server's copy lists
 * each writer's last revision, so a device can tell whether a write without a response arrived.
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
  const writerId = randomUUID();
  let writeCount = 0;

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
    const { round, pendingWrites } = localDrafts.get(id);
    const appliedWrite = pendingWrites?.findLast(({ revision }) =>
      remote?.writerRevisions?.includes(revision),
    );
    if (appliedWrite) acknowledgeWrite(id, appliedWrite);
    const isRoundOver =
      remote?.round !== round &&
      (await isSubmitted(transaction, { id, round }));
    const local = localDrafts.get(id);

    if (isRoundOver && local.round === round) {
      if (!local.synced && !local.discarded) await onMissedSubmission(local);
      const wasEditedMeanwhile = localDrafts.get(id) !== local;
      if (wasEditedMeanwhile) await pullDraft(transaction, id, remote);
      else replaceDraft(id, remote && toSyncedDraft(remote));
    } else if (hasRemoteChanged(local, remote)) {
      replaceDraft(id, rebaseDraft(local, remote, kind));
      if (local.synced && !remote) onRemoteDeletion(id);
    }
  }

  /**
   * The write that creates the server's copy lists no files. If its response is lost and the copy
   * is later missing, the device can't tell whether another one deleted it along with its files.
   */
  function getValuesToWrite(draft, remote) {
    if (remote || !kind.deletesFiles) return draft.values;
    return getValuesWithoutFiles(draft);
  }

  /** Returns the draft's fields that it wrote, or null for a deletion. */
  function pushDraft(transaction, draft, remote) {
    const { id, round, savedAt } = draft;
    if (draft.discarded) {
      transaction.remove(toPath(id));
      return null;
    }
    const revision = `${writerId}-${++writeCount}`;
    const values = getValuesToWrite(draft, remote);
    const write = { values, round, savedAt, revision };
    const otherRevisions = (remote?.writerRevisions ?? []).filter(
      (writerRevision) => !writerRevision.startsWith(writerId),
    );
    transaction.set(toPath(id), {
      ...write,
      baseRevision: remote?.revision ?? null,
      writerRevisions: [...otherRevisions, revision].slice(-MAX_WRITERS),
      ...(kind.ttlMs && { expiresAt: new Date(getServerTime() + kind.ttlMs) }),
    });
    localDrafts.put({
      ...draft,
      pendingWrites: [...(draft.pendingWrites ?? []), write].slice(
        -MAX_PENDING_WRITES,
      ),
    });
    return write;
  }

  function acknowledgeWrite(id, write) {
    const local = localDrafts.get(id);
    // A discarded draft has no `values`.
    if (local.values === write?.values)
      replaceDraft(id, write && toSyncedDraft({ id, ...write }));
    else
      localDrafts.put({
        ...local,
        base: write && toBase(write),
        pendingWrites: [],
      });
  }

  async function exchangeDraft(id) {
    const result = await backend.transact(async (transaction) => {
      const remote = await transaction.read(toPath(id));
      if (!localDrafts.get(id)) {
        if (remote) localDrafts.put(toSyncedDraft(remote));
        return null;
      }
      await pullDraft(transaction, id, remote);
      const draft = localDrafts.get(id);
      if (!draft || draft.synced) return null;
      const write = pushDraft(transaction, draft, remote);
      return { write, isPartial: write?.values !== draft.values };
    });
    if (!result) return;
    acknowledgeWrite(id, result.write);
    if (result.isPartial) await exchangeDraft(id);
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
