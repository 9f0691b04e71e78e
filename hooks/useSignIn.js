import { useAdapters } from "../context/AdaptersContext";

/** The two requests of a sign-in. Each rejects on failure, so run it in a task. */
export default function useSignIn() {
  const { backend } = useAdapters();
  return {
    requestCode: (email) => backend.call("accounts.requestCode", { email }),
    async signInWithCode(email, code) {
      const { token } = await backend.call("accounts.verifyCode", {
        email,
        code,
      });
      await backend.signIn(token);
    },
  };
}
