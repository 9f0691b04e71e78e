import {
  buildPersonSearchTerms,
  keyOf,
  throwIf,
  registrationSchema,
  ROLES,
} from "@gablemark/domain";
import { readPath, transact } from "../lib/store.js";
import { ignoreMissingUser, listProfilesByEmail } from "./authUsers.js";

/** Gives an Auth user their one role. Repeating it finishes an interrupted attempt. */
export async function enrollUser(
  server,
  { uid, email },
  { role, name, phone },
) {
  await transact(server, async (context) => {
    const user = await readPath(context, `users/${uid}`);
    throwIf(user && user.role !== role, "role_taken");
    if (user) return;
    context.tx.set(context.db.doc(`users/${uid}`), {
      role,
      name,
      phone,
      email,
      searchTerms: buildPersonSearchTerms({ name, phone }),
      pushToken: null,
      buyerStatus: null,
      notificationSettings: { muted: { push: [], email: [] } },
      createdAt: new Date(context.now),
      deletedAt: null,
      suspendedAt: null,
    });
  });
  await server.auth.setCustomUserClaims(uid, { role });
}

export const register = {
  allowedRoles: "signedIn",
  input: registrationSchema.extend({ role: keyOf(ROLES) }),
  async run(context, { user }) {
    const { auth, uid, input } = context;
    // Only the operator creates a reviewer, but the app repeats this call for
    // any existing profile whose token lacks the role claim.
    throwIf(
      input.role === "reviewer" && user?.role !== "reviewer",
      "not_allowed",
    );
    const authUser = await auth.getUser(uid).catch(ignoreMissingUser);
    throwIf(!authUser?.emailVerified, "signed_out");
    if (!user) {
      // Signing in again with this address leads to the account that has it.
      const profiles = await listProfilesByEmail(context, authUser.email);
      throwIf(profiles.length > 0, "signed_out");
    }
    await enrollUser(context, authUser, input);
  },
};
