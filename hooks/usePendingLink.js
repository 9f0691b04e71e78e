import { useEffect, useState } from "react";
import { Linking } from "react-native";

/** The last URL that opened the running app before sign-in, or null. It is cleared at sign-out. */
export default function usePendingLink(isSignedIn) {
  const [pendingUrl, setPendingUrl] = useState(null);

  useEffect(() => {
    if (isSignedIn) return () => setPendingUrl(null);
    const subscription = Linking.addEventListener("url", ({ url }) =>
      setPendingUrl(url),
    );
    return () => subscription.remove();
  }, [isSignedIn]);

  return pendingUrl;
}
