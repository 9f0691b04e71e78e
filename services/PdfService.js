import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { prepareSharedFile } from "./DeviceService";

/** Prints `html` to a US Letter PDF called `name`, and opens the share sheet on it. */
export default async function sharePdf({ name, html }) {
  const { uri } = await printToFileAsync({ html });
  const file = prepareSharedFile(name);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}
