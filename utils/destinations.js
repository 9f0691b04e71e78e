/** The arguments to `navigate` for a tab, closing whatever is open above it. */
export const toTab = (screen) => ["Home", { screen }, { pop: true }];

/** Where a notification or push leads, as the arguments to `navigate`. A push carries no `showingId`. */
export function destinationOf({ kind, dealId, showingId }, role) {
  if (kind === "qualification_decided" || !dealId)
    return toTab(role === "buyer" || role === "applicant" ? "Feed" : "Profile");
  if (role === "wholesaler") return ["DealDetail", { dealId }];
  if (role === "reviewer")
    return [kind === "review_due" ? "ReviewDeal" : "DealCalendar", { dealId }];
  if (kind === "new_match") return ["DealView", { dealId }];
  return showingId ? ["Showing", { showingId }] : toTab("MyShowings");
}
