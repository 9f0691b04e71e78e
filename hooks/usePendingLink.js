import { useEffect, useState } from "react";
import { Linking } from "react-native";

/**
 * The last URL that opened the running app before sign-in. Without one, it is undefined
 * until the first sign-out, and null afterward.
 */
export default function usePendingLink(isSignedIn) {
  const [pendingUrl, setPendingUrl] = useState(undefined);

  useEffect(() => {
    if (isSignedIn) return () => setPendingUrl(null);
    const subscription = Linking.addEventListener("url", ({ url }) =>
      setPendingUrl(url),
    );
    return () => subscription.remove();
  }, [isSignedIn]);

  return pendingUrl;
}
