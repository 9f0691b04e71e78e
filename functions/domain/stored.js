/** A Firestore snapshot as the domain sees it: with its id, and times in epoch milliseconds. */
export function fromSnapshot(snapshot) {
  const data = snapshot.data();
  if (!data) return null;
  const fields = Object.entries(data).map(([name, value]) => [
    name,
    typeof value?.toMillis === "function" ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}
