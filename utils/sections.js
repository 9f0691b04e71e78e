/** Rows as [{ title, rows }], in the order each title first appears. */
export function sectionsBy(rows = [], titleOf) {
  const sections = new Map();
  for (const row of rows) {
    const title = titleOf(row);
    if (!sections.has(title)) sections.set(title, { title, rows: [] });
    sections.get(title).rows.push(row);
  }
  return [...sections.values()];
}
