import { randomUUID } from "expo-crypto";
import { useAdapters } from "../context/AdaptersContext";

/** The server accepts a used code again only with the same id, so this device can retry after a lost reply. */
let signInRequestId = randomUUID();

/** The two requests of a sign-in. Each rejects on failure, so run it in a task. */
export default function useSignIn() {
  const { backend } = useAdapters();
  return {
    requestCode: (email) => backend.call("accounts.requestCode", { email }),
    async signInWithCode(email, code) {
      const { token } = await backend.call(
        "accounts.verifyCode",
        { email, code },
        signInRequestId,
      );
      await backend.signIn(token);
      signInRequestId = randomUUID();
    },
  };
}
