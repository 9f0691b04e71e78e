/** Lets every task finish before reporting failures, since a function may be frozen once it throws. */
export async function settleAll(tasks) {
  const failures = (await Promise.allSettled(tasks)).filter(
    ({ status }) => status === "rejected",
  );
  if (failures.length > 0) {
    const errors = failures.map(({ reason }) => reason);
    throw new AggregateError(
      errors,
      errors.map(({ message }) => message).join("; "),
    );
  }
}
