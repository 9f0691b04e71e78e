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

/** Lets account deletion find a file that no draft or submission lists any more. */
export const recordUploadedFile = (backend, uid, key) =>
  backend.transact((transaction) =>
    transaction.set(`users/${uid}/files/${key.split("/").at(-1)}`, { key }),
  );
