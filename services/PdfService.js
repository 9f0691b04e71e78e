import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { prepareSharedFile } from "./DeviceService";

/** iOS prints no image that has a file: URL. */
async function inlineLocalImages(html) {
  let inlinedHtml = html;
  for (const [attribute, uri] of html.matchAll(/src="(file:[^"]+)"/g)) {
    const dataUri = `data:image/jpeg;base64,${await new File(uri).base64()}`;
    inlinedHtml = inlinedHtml.replace(attribute, `src="${dataUri}"`);
  }
  return inlinedHtml;
}

/** Prints `html` to a US Letter PDF called `name`, and opens the share sheet on it. */
export default async function sharePdf({ name, html }) {
  const { uri } = await printToFileAsync({
    html: await inlineLocalImages(html),
    // Android would otherwise scale the page's text by the phone's font size.
    textZoom: 100,
  });
  const file = prepareSharedFile(name);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}
