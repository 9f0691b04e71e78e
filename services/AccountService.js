export const buildUserQuery = (uid) => ({ doc: `users/${uid}` });

export const buildQualificationQuery = (uid) => ({
  doc: `buyerQualifications/${uid}`,
});

export const buildApplicationsQuery = (status) => ({
  collection: "buyerQualifications",
  where: [["status", "==", status]],
  orderBy:
    status === "pending" ? ["submittedAt", "asc"] : ["decidedAt", "desc"],
});

export const updateProfile = (backend, uid, fields) =>
  backend.transact((transaction) =>
    transaction.update(buildUserQuery(uid).doc, fields),
  );
