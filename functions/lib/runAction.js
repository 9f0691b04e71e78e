import { GrpcStatus } from "firebase-admin/firestore";
import { z } from "zod/v3";
import {
  DAY,
  idField,
  isApprovedBuyer,
  Refusal,
  refuseIf,
} from "@gablemark/domain";
import { readPaths, transact } from "./store.js";

const RECEIPT_LASTS = 7 * DAY;

const requestSchema = z.strictObject({
  action: z.string(),
  input: z.unknown().default({}),
  requestId: idField.optional(),
});

function parse(schema, value) {
  const { data, error } = schema.safeParse(value);
  refuseIf(error, "invalid_input", {
    field: error?.issues[0].path.join(".").slice(0, 100),
  });
  return data;
}

function authorize(who, user) {
  refuseIf(user?.deletedAt, "account_closed");
  refuseIf(user?.suspendedAt, "account_suspended");
  if (who === "signedIn") return;
  const allowed =
    who.includes(user?.role) ||
    (who.includes("approvedBuyer") && isApprovedBuyer(user));
  refuseIf(!allowed, "not_allowed");
}

/** Reads the caller and the action's documents in one round trip, then checks the caller. */
async function admit(call, action, morePaths) {
  const paths = {
    user: `users/${call.uid}`,
    ...morePaths,
    ...action.reads?.(call.input, call.uid),
  };
  const found = await readPaths(call, Object.values(paths));
  const docs = Object.fromEntries(
    Object.keys(paths).map((name, at) => [name, found[at]]),
  );
  authorize(action.who, docs.user);
  return docs;
}

async function changeOnce(call, action, receiptPath) {
  const docs = await admit(
    call,
    action,
    receiptPath && { receipt: receiptPath },
  );
  if (docs.receipt) return docs.receipt.result;
  const result = (await action.change(call, docs)) ?? {};
  if (receiptPath) {
    call.tx.set(call.db.doc(receiptPath), {
      result,
      expiresAt: new Date(call.now + RECEIPT_LASTS),
    });
  }
  return result;
}

/**
 * Runs one of a callable's actions. An action is:
 *
 * who      "anyone", "signedIn", or a list of roles and "approvedBuyer"
 * input    a strict schema
 * reads    (input, uid) => the paths to load, by name
 * change   (call, docs), in one transaction that a repeated requestId skips; or
 * run      (call, docs), for lookups and work that is safe to repeat
 * whenTaken  the refusal for a document that `change` creates and finds already there
 */
export async function runAction(server, actions, { uid, data }) {
  const { action: name, input, requestId } = parse(requestSchema, data);
  refuseIf(!Object.keys(actions).includes(name), "invalid_input", {
    field: "action",
  });
  const action = actions[name];
  refuseIf(!uid && action.who !== "anyone", "signed_out");
  const call = { ...server, uid, input: parse(action.input, input) };

  try {
    if (action.change) {
      const receiptPath = requestId && `receipts/${uid}_${name}_${requestId}`;
      return await transact(call, (within) =>
        changeOnce(within, action, receiptPath),
      );
    }
    const docs = action.who === "anyone" ? {} : await admit(call, action);
    return (await action.run(call, docs)) ?? {};
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS && action.whenTaken)
      throw new Refusal(action.whenTaken);
    if (error.code === GrpcStatus.ABORTED) throw new Refusal("busy");
    throw error;
  }
}
