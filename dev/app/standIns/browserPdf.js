const FRAME_ID = "pdf-frame";

/** The browser's stand-in for services/PdfService.js: its print dialog can save a PDF. */
export async function printInBrowser({ name, html }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: name,
    hidden: true,
    srcdoc: html,
  });
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
