import { throwIf } from "@gablemark/domain";
import { readPath, readQuery } from "../lib/store.js";

// An account is its profile in `users`. A client can delete its own Auth user
// or change that user's address, so Auth never decides whose an address is.

/** Handles a rejected Auth call: a missing user gives null. */
export function ignoreMissingUser(error) {
  if (error.code !== "auth/user-not-found") throw error;
  return null;
}

export const findAuthUser = ({ auth }, email) =>
  auth.getUserByEmail(email).catch(ignoreMissingUser);

export const deleteAuthUser = ({ auth }, uid) =>
  auth.deleteUser(uid).catch(ignoreMissingUser);

/** Newest first. Data from 1.0.0 can hold several for one address. A deleted profile has no address. */
export async function listProfilesByEmail(server, email) {
  const profiles = await readQuery(
    server,
    server.db.collection("users").where("email", "==", email),
  );
  return profiles.sort((left, right) => right.createdAt - left.createdAt);
}

async function restoreAuthUser({ auth }, { id: uid, email, role }) {
  const fields = { email, emailVerified: true };
  const authUser =
    (await auth.updateUser(uid, fields).catch(ignoreMissingUser)) ??
    (await auth.createUser({ uid, ...fields }));
  await auth.setCustomUserClaims(uid, { role });
  return authUser;
}

/** Firebase's client API can attach an unverified address to any Auth user. */
const isUnfinishedSignUp = async (server, { uid, emailVerified }) =>
  emailVerified && !(await readPath(server, `users/${uid}`));

/** Returns the Auth user for the owner of `email`. Refuses a suspended account. */
export async function findOrCreateAuthUser(server, email) {
  const [profiles, authUser] = await Promise.all([
    listProfilesByEmail(server, email),
    findAuthUser(server, email),
  ]);
  throwIf(
    profiles.some(({ suspendedAt }) => suspendedAt),
    "account_suspended",
  );
  const [profile] = profiles;
  if (authUser) {
    const ownsAddress = profile
      ? authUser.uid === profile.id
      : await isUnfinishedSignUp(server, authUser);
    if (ownsAddress) return authUser;
    await deleteAuthUser(server, authUser.uid);
  }
  return profile
    ? restoreAuthUser(server, profile)
    : server.auth.createUser({ email, emailVerified: true });
}

/** A MediaStore may check only the ID token, so no new one may be issued or carry a role. */
export async function revokeSessions({ auth }, uid) {
  await auth.setCustomUserClaims(uid, null).catch(ignoreMissingUser);
  await auth.revokeRefreshTokens(uid).catch(ignoreMissingUser);
}
