import { ImageManipulator } from "expo-image-manipulator";

const NATIVE_DRIVER_WARNING = "Animated: `useNativeDriver` is not supported";

/** The app always asks for the native driver. A browser falls back to JavaScript, with a warning. */
function ignoreNativeDriverWarning() {
  const { warn } = console;
  console.warn = (...messages) => {
    if (!String(messages[0]).startsWith(NATIVE_DRIVER_WARNING))
      warn(...messages);
  };
}

/**
 * PickerField's unused trigger has no height, but a browser would still tab to it.
 * A phone's multi-line input grows with its text, and a browser's does so only on request.
 */
function addPhoneStyles() {
  const style = document.createElement("style");
  style.textContent = `
    [data-testid="picker-trigger"] { visibility: hidden }
    textarea { field-sizing: content }`;
  document.head.append(style);
}

/** React Navigation would replace the page's title with the name of each route. */
function freezeDocumentTitle() {
  const { title } = document;
  Object.defineProperty(document, "title", { get: () => title, set() {} });
}

/** The browser's manipulator gives each rendered image an object URL, which it never revokes. */
function revokeReleasedImages() {
  ImageManipulator.Image.prototype.release = function () {
    URL.revokeObjectURL(this.uri);
  };
}

export function installLibraryShims() {
  addPhoneStyles();
  freezeDocumentTitle();
  ignoreNativeDriverWarning();
  revokeReleasedImages();
}
