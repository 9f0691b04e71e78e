import AsyncStorage from "@react-native-async-storage/async-storage";
import pTimeout from "p-timeout";
import { reportError } from "../utils/errors";

/** In the user's storage, since a push service may not return the token offline. */
const ATTACHED_TOKEN_KEY = "push-token";

/** Outside any user's storage, because it outlives a sign-out. */
const SIGNED_OUT_TOKEN_KEY = "gablemark/signed-out-push-token";

const SIGN_OUT_TIMEOUT_MS = 2000;

export async function attachPushToken({ backend, pushSender, storage }) {
  const pushToken = await pushSender.register();
  if (!pushToken) return;
  if ((await AsyncStorage.getItem(SIGNED_OUT_TOKEN_KEY)) === pushToken)
    await AsyncStorage.removeItem(SIGNED_OUT_TOKEN_KEY);
  await storage.write(ATTACHED_TOKEN_KEY, pushToken);
  await backend.call("accounts.attachPushToken", { pushToken });
}

/** Call it before signing out. If the server does not answer in time, the token is left for `detachSignedOutToken`. */
export async function detachPushToken({ backend, storage }) {
  const pushToken = await storage.read(ATTACHED_TOKEN_KEY);
  if (!pushToken) return;
  try {
    await pTimeout(backend.call("accounts.signOut", { pushToken }), {
      milliseconds: SIGN_OUT_TIMEOUT_MS,
    });
  } catch (error) {
    reportError(error, "detachPushToken");
    await AsyncStorage.setItem(SIGNED_OUT_TOKEN_KEY, pushToken);
  }
}

export async function detachSignedOutToken(backend) {
  const pushToken = await AsyncStorage.getItem(SIGNED_OUT_TOKEN_KEY);
  if (!pushToken) return;
  await backend.call("accounts.detachPushToken", { pushToken });
  await AsyncStorage.removeItem(SIGNED_OUT_TOKEN_KEY);
}
