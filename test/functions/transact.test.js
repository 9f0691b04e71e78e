import { GrpcStatus } from "firebase-admin/firestore";
import { transact } from "../../functions/lib/store.js";
import { startServer } from "./helpers.js";

const createInvalidArgumentError = (message) =>
  Object.assign(new Error(`3 INVALID_ARGUMENT: ${message}`), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });

test("a transaction that contention closed during a query runs again", async () => {
  const change = jest
    .fn()
    .mockRejectedValueOnce(
      createInvalidArgumentError("Transaction is invalid or closed."),
    )
    .mockResolvedValue("committed");

  expect(await transact(startServer(), change)).toBe("committed");
});

test("a transaction with any other invalid argument runs once", async () => {
  const change = jest
    .fn()
    .mockRejectedValue(createInvalidArgumentError("Document is too large."));

  await expect(transact(startServer(), change)).rejects.toThrow("too large");
  expect(change).toHaveBeenCalledTimes(1);
});
