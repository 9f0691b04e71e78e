import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from "firebase/auth";
import { httpsCallable } from "firebase/functions";
import { listMail, signInCodeIn } from "../standInClient";

const MAIL_SHOWN = 6;

/** What the dev panel may see of the app, and do to it. */
export function createDemoSession({ auth, functions }, origin) {
  const accounts = httpsCallable(functions, "accounts");

  async function mailedCode(email) {
    const refusal = await accounts({
      action: "requestCode",
      input: { email },
    }).then(
      () => null,
      (error) => error,
    );
    const code = (await listMail(origin, { to: email }))
      .map(signInCodeIn)
      .find(Boolean);
    // A send refused for coming too soon leaves the last code unused.
    const hasUnusedCode = code && refusal?.details?.reason === "code_too_soon";
    if (refusal && !hasUnusedCode) throw refusal;
    return code;
  }

  return {
    mailboxUrl: origin,
    latestMail: () => listMail(origin, { limit: MAIL_SHOWN }),
    watchEmail: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.email)),
    async signInAs(email) {
      const input = { email, code: await mailedCode(email) };
      const { data } = await accounts({ action: "verifyCode", input });
      await signOut(auth);
      await signInWithCustomToken(auth, data.token);
    },
  };
}
