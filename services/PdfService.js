import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** Prints `html` to a US Letter PDF called `name`, and opens the share sheet on it. */
export default async function sharePdf({ name, html }) {
  const { uri } = await printToFileAsync({ html });
  // Sign-out deletes this directory.
  const directory = new Directory(Paths.cache, "shared");
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}
