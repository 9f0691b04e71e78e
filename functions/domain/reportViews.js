/** True if `view`, a reportViews document or null, is of the deal's current report. */
export const hasReadReport = (view, deal) =>
  view?.reportVersion === deal.reportVersion;
