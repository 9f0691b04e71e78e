const NATIVE_DRIVER_WARNING = "Animated: `useNativeDriver` is not supported";

/** The app always asks for the native driver. A browser falls back to JavaScript, with a warning. */
export function ignoreNativeDriverWarning() {
  const { warn } = console;
  console.warn = (...messages) => {
    if (!String(messages[0]).startsWith(NATIVE_DRIVER_WARNING))
      warn(...messages);
  };
}

/** PickerField's unused trigger has no height, but a browser would still tab to it. */
export function hidePickerTriggers() {
  const style = document.createElement("style");
  style.textContent = '[data-testid="picker-trigger"] { visibility: hidden }';
  document.head.append(style);
}

/** React Navigation would replace the page's title with the name of each route. */
export function freezeDocumentTitle() {
  const { title } = document;
  Object.defineProperty(document, "title", { get: () => title, set() {} });
}
