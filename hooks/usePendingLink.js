import { useEffect, useState } from "react";
import { Linking } from "react-native";

/**
 * `pendingUrl` is the last URL that opened the running app before sign-in. It is undefined
 * while the URL that launched the app still applies, and null once either has been opened.
 */
export default function usePendingLink(isSignedIn) {
  const [pendingUrl, setPendingUrl] = useState(undefined);

  useEffect(() => {
    if (isSignedIn) return undefined;
    const subscription = Linking.addEventListener("url", ({ url }) =>
      setPendingUrl(url),
    );
    return () => subscription.remove();
  }, [isSignedIn]);

  return { pendingUrl, clearPendingUrl: () => setPendingUrl(null) };
}
