/** Each user's uid is also their name in the access table. */
export const USERS = {
  wholesaler: { uid: "wholesaler", role: "wholesaler" },
  otherWholesaler: { uid: "otherWholesaler", role: "wholesaler" },
  pendingBuyer: { uid: "pendingBuyer", role: "buyer", buyerStatus: "pending" },
  deniedBuyer: { uid: "deniedBuyer", role: "buyer", buyerStatus: "denied" },
  buyer: { uid: "buyer", role: "buyer", buyerStatus: "approved" },
  otherBuyer: { uid: "otherBuyer", role: "buyer", buyerStatus: "approved" },
  reviewer: { uid: "reviewer", role: "reviewer" },
  otherReviewer: { uid: "otherReviewer", role: "reviewer" },
};

export const buildProfile = ({ role, buyerStatus = null }, overrides) => ({
  role,
  buyerStatus,
  name: "Dana Whitfield",
  phone: "+16145550142",
  email: "dana@example.com",
  pushToken: null,
  notificationSettings: { muted: { push: [], email: [] } },
  createdAt: new Date(0),
  deletedAt: null,
  suspendedAt: null,
  ...overrides,
});

/** Maps the path of every user's profile to its fields. */
export const buildProfiles = (overrides) =>
  Object.fromEntries(
    Object.values(USERS).map((user) => [
      `users/${user.uid}`,
      buildProfile(user, overrides),
    ]),
  );

export const buildDeal = (status, overrides) => ({
  wholesalerId: "wholesaler",
  status,
  round: 1,
  reportVersion: 2,
  ...overrides,
});

export const buildDraft = (overrides) => ({
  values: "{}",
  round: 0,
  savedAt: 1_000,
  ...overrides,
});
