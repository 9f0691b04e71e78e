import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import device from "../../../services/DeviceService";
import sharePdf from "../../../services/PdfService";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, "printed.pdf");
    file.write(html);
    return { uri: file.uri };
  });
});

async function shareHtml(html) {
  await sharePdf({ name: "estimate.pdf", html });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

test("a second PDF of the same name replaces the first", async () => {
  await shareHtml("first");

  const file = await shareHtml("second");

  expect([file.name, await file.text()]).toEqual(["estimate.pdf", "second"]);
});

test("a shared PDF is deleted with the other shared files", async () => {
  const file = await shareHtml("page");

  await device.deleteSharedFiles();

  expect(file.exists).toBe(false);
});

test("a local photo is printed from a data URI", async () => {
  const photo = new File(Paths.cache, "roof.jpg");
  photo.write("JPEG");

  await shareHtml(`<img src="${photo.uri}">`);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: '<img src="data:image/jpeg;base64,SlBFRw==">',
    }),
  );
});

test("the phone's font size does not scale the page", async () => {
  await shareHtml("page");

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ textZoom: 100 }),
  );
});
