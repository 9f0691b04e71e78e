function toImageFile(file) {
  if (file.type.startsWith("image/")) return file;
  const extension = file.name.split(".").at(-1).toLowerCase();
  return new File([file], file.name, { type: `image/${extension}` });
}

/**
 * In a browser, expo-image-picker rejects the whole selection if one file's MIME type
 * is not image/*, and Chromium can leave a HEIC untyped. Typing each file by its
 * extension lets the app judge the files one by one, as it does on a phone.
 */
export function normalizePickerFileTypes() {
  function handleChange({ target: input }) {
    if (input.type !== "file" || !input.accept.includes("image/*")) return;
    const transfer = new DataTransfer();
    for (const file of input.files) transfer.items.add(toImageFile(file));
    input.files = transfer.files;
  }
  document.addEventListener("change", handleChange, { capture: true });
}
