export const buildValuationQuery = (dealId) => ({
  doc: `valuations/${dealId}`,
});
