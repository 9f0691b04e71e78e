export const userSource = (uid) => ({ doc: `users/${uid}` });

export const qualificationSource = (uid) => ({
  doc: `buyerQualifications/${uid}`,
});

export const applicantsSource = () => ({
  collection: "buyerQualifications",
  where: [["status", "==", "pending"]],
  orderBy: ["submittedAt", "asc"],
});

export const updateProfile = (backend, uid, fields) =>
  backend.update(userSource(uid).doc, fields);
