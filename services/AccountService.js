export const buildUserQuery = (uid) => ({ doc: `users/${uid}` });

export const buildQualificationQuery = (uid) => ({
  doc: `buyerQualifications/${uid}`,
});

export const buildApplicantsQuery = () => ({
  collection: "buyerQualifications",
  where: [["status", "==", "pending"]],
  orderBy: ["submittedAt", "asc"],
});

export const updateProfile = (backend, uid, fields) =>
  backend.transact((transaction) =>
    transaction.update(buildUserQuery(uid).doc, fields),
  );
