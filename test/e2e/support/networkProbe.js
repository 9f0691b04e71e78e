/**
 * Runs in the page. After a failed request, Firestore's transport loads an image from
 * google.com to test the network. This makes that probe fail without any request.
 */
export function disableNetworkProbe() {
  const { prototype } = globalThis.HTMLImageElement;
  const descriptor = Object.getOwnPropertyDescriptor(prototype, "src");
  Object.defineProperty(prototype, "src", {
    ...descriptor,
    set(url) {
      const isProbe = String(url).includes("/images/cleardot.gif");
      descriptor.set.call(this, isProbe ? "data:," : url);
    },
  });
}
