import { createHash } from "node:crypto";
import { GrpcStatus } from "firebase-admin/firestore";
import { z } from "zod/v3";
import {
  DAY,
  idField,
  isApprovedBuyer,
  ActionError,
  throwIf,
} from "@gablemark/domain";
import { readPaths, transact } from "./store.js";

const IDEMPOTENCY_TTL_MS = 7 * DAY;

const requestSchema = z.strictObject({
  action: z.string(),
  input: z.unknown().default({}),
  requestId: idField.optional(),
});

/**
 * @typedef {import("../domain/typedefs.js").ActionContext} ActionContext
 *
 * @typedef {object} Action It has either `change` or `run`.
 * @property {"anyone" | "signedIn" | string[]} allowedRoles A list holds roles and "approvedBuyer".
 * @property {import("zod/v3").ZodType} input A strict schema.
 * @property {(input: object, uid: string) => Record<string, string>} [reads] The paths to load into `docs`, by name.
 * @property {(context: ActionContext, docs: object) => any} [change] Runs in one transaction, which a repeated requestId skips.
 * @property {(context: ActionContext, docs: object) => any} [run] For lookups and idempotent work.
 * @property {string} [whenTaken] The error reason for a document that `change` creates and that already exists.
 */

function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  throwIf(error, "invalid_input", {
    field: error?.issues[0].path.join(".").slice(0, 100),
  });
  return data;
}

function authorizeUser(allowedRoles, user) {
  throwIf(user?.deletedAt, "account_closed");
  throwIf(user?.suspendedAt, "account_suspended");
  if (allowedRoles === "signedIn") return;
  const isAllowed =
    allowedRoles.includes(user?.role) ||
    (allowedRoles.includes("approvedBuyer") && isApprovedBuyer(user));
  throwIf(!isAllowed, "not_allowed");
}

/** Reads the caller and the action's documents in one round trip, then authorizes the caller. */
async function loadAuthorizedDocs(context, action, extraPaths) {
  const paths = {
    user: `users/${context.uid}`,
    ...extraPaths,
    ...action.reads?.(context.input, context.uid),
  };
  const documents = await readPaths(context, Object.values(paths));
  const docs = Object.fromEntries(
    Object.keys(paths).map((name, index) => [name, documents[index]]),
  );
  authorizeUser(action.allowedRoles, docs.user);
  return docs;
}

const hashInput = (input) =>
  createHash("sha256").update(JSON.stringify(input)).digest("base64url");

async function applyChangeOnce(context, action, idempotencyPath) {
  const docs = await loadAuthorizedDocs(
    context,
    action,
    idempotencyPath && { idempotencyRecord: idempotencyPath },
  );
  const inputHash = hashInput(context.input);
  const record = docs.idempotencyRecord;
  if (record) {
    // A record in format 1 has no inputHash.
    throwIf(
      record.inputHash && record.inputHash !== inputHash,
      "request_reused",
    );
    return record.result;
  }
  const result = (await action.change(context, docs)) ?? {};
  if (idempotencyPath) {
    context.tx.set(context.db.doc(idempotencyPath), {
      result,
      inputHash,
      expiresAt: new Date(context.now + IDEMPOTENCY_TTL_MS),
    });
  }
  return result;
}

/**
 * Parses, authorizes and runs the action that `data` names.
 * @param {Record<string, Action>} actions
 */
export async function runAction(server, actions, { uid, data }) {
  const { action: name, input, requestId } = parseInput(requestSchema, data);
  throwIf(!Object.keys(actions).includes(name), "invalid_input", {
    field: "action",
  });
  const action = actions[name];
  throwIf(!uid && action.allowedRoles !== "anyone", "signed_out");
  const context = {
    ...server,
    uid,
    requestId,
    input: parseInput(action.input, input),
  };

  try {
    if (action.change) {
      const idempotencyPath =
        requestId && `receipts/${uid}_${name}_${requestId}`;
      return await transact(context, (transactionContext) =>
        applyChangeOnce(transactionContext, action, idempotencyPath),
      );
    }
    const docs =
      action.allowedRoles === "anyone"
        ? {}
        : await loadAuthorizedDocs(context, action);
    return (await action.run(context, docs)) ?? {};
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS && action.whenTaken)
      throw new ActionError(action.whenTaken);
    if (error.code === GrpcStatus.ABORTED) throw new ActionError("busy");
    throw error;
  }
}
