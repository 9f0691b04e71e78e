import { throwIf } from "@gablemark/domain";
import { readPath } from "../lib/store.js";

/** Handles a rejected Auth call: the one expected error gives null. */
export const nullOn = (code) => (error) => {
  if (error.code !== `auth/${code}`) throw error;
  return null;
};

export const findAuthUser = ({ auth }, email) =>
  auth.getUserByEmail(email).catch(nullOn("user-not-found"));

export const deleteAuthUser = ({ auth }, uid) =>
  auth.deleteUser(uid).catch(nullOn("user-not-found"));

/** Returns the Auth user for the owner of `email`. Refuses a suspended account. */
export async function findOrCreateAuthUser(server, email) {
  const authUser = await findAuthUser(server, email);
  if (authUser) {
    const user = await readPath(server, `users/${authUser.uid}`);
    // Firebase's client API can attach an unverified address to any account.
    const ownsAddress = authUser.emailVerified || user?.email === email;
    // `deletedAt` is set if a deletion was interrupted before it freed the address.
    if (ownsAddress && !user?.deletedAt) {
      throwIf(user?.suspendedAt, "account_suspended");
      return authUser;
    }
    await deleteAuthUser(server, authUser.uid);
  }
  return server.auth.createUser({ email, emailVerified: true });
}
