import {
  buildPickerResult,
  listCacheFiles,
  picker,
  writeImage,
} from "../submitting/support/photoMocks";
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { openBrowserAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";
import device from "../../../services/DeviceService";
import { renderApp, takeErrorReports, tapControl } from "../../support/app";
import { openDraft, openStep } from "../submitting/support/dealForm";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

describe("opening a proof of funds", () => {
  const openViewer = Platform.select({
    ios: openBrowserAsync,
    android: startActivityAsync,
  });

  beforeEach(async () => {
    openViewer.mockReset();
    jest
      .spyOn(File, "downloadFileAsync")
      .mockImplementation(async (url, file) => {
        file.write("content");
        return { contentUri: file.uri.replace("file:", "content:") };
      });
    await renderApp({ user: "Renee", path: "buyers", adapters: { device } });
  });

  test("uses the in-app browser on iOS and a read-only cached copy on Android", async () => {
    await tapControl(/\.png/);

    const expectedArguments = Platform.select({
      ios: [expect.stringContaining("/funds/")],
      android: [
        "android.intent.action.VIEW",
        {
          data: expect.stringMatching(/^content:.*shared.*\.png$/),
          type: "image/png",
          flags: 1,
        },
      ],
    });
    expect(openViewer).toHaveBeenCalledWith(...expectedArguments);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test("leaves nothing that sign-out does not delete", async () => {
    await tapControl(/\.png/);
    await device.deleteSharedFiles();
    expect(listCacheFiles()).toEqual([]);
  });

  test("opens one viewer for a second tap while the first is slow", async () => {
    openViewer.mockReturnValue(new Promise(() => {}));
    await tapControl(/\.png/);
    await tapControl(/\.png/);
    expect(openViewer).toHaveBeenCalledTimes(1);
  });

  test("says so when the viewer refuses", async () => {
    openViewer.mockRejectedValue(new Error("No activity found"));
    await tapControl(/\.png/);

    expect(screen.getByText(/This didn’t open/)).toBeVisible();
    expect(takeErrorReports()).toHaveLength(1);
  });
});

describe("attaching a document", () => {
  let app;
  beforeEach(async () => {
    app = await openStep("evidence", { adapters: { device } });
  });

  test.each([
    ["Photograph it", picker.launchCameraAsync],
    ["From Photos", picker.launchImageLibraryAsync],
  ])("with %s uploads one private JPEG", async (button, launchPicker) => {
    launchPicker.mockResolvedValue(
      buildPickerResult({ fileName: "IMG_7.HEIC", mimeType: "image/heic" }),
    );
    await tapControl(button);

    expect(app.getSavedDeal().documents).toEqual([
      {
        key: expect.stringMatching(/^paper\/.+\.jpg$/),
        name: "IMG_7.jpg",
        kind: "contract",
      },
    ]);
    expect(app.adapters.mediaStore.put).toHaveBeenCalledTimes(1);
  });

  test("with a denied camera offers to open settings", async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await tapControl("Photograph it");
    expect(screen.getByText("Open settings")).toBeVisible();
  });

  test("from Files deletes the picker's cached copy", async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: writeImage({}), name: "contract.pdf", size: 9 }],
    });
    await tapControl("Attach purchase contract");

    expect(app.getSavedDeal().documents).toHaveLength(1);
    expect(listCacheFiles()).toEqual([]);
  });
});

test("a document is recovered after Android ends the app while the camera is open", async () => {
  // renderApp starts from a fresh server, so the draft has to stay unsynced to outlive it.
  const backendOverrides = () => ({ transact: () => new Promise(() => {}) });
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await openStep("evidence", { backendOverrides });
  await tapControl("Photograph it");
  screen.unmount();

  picker.getPendingResultAsync.mockResolvedValueOnce(buildPickerResult({}));
  await openDraft();
  expect(screen.getByText("IMG_0001.jpg")).toBeVisible();
});
