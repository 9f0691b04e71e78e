import { renderApp, takeErrorReports, tapControl } from "../../support/app";
import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import device from "../../../services/DeviceService";
import { DEAL_IDS } from "../../support/screens/scenario";

let share;

beforeEach(async () => {
  share = jest.spyOn(Share, "share").mockReset();
  await renderApp({
    user: "Dana",
    path: `my-deals/${DEAL_IDS.rejected}`,
    adapters: { device },
  });
  await tapControl("Share with the seller");
});

test("a second tap opens no second share sheet while the first is open", async () => {
  share.mockReturnValue(new Promise(() => {}));
  await tapControl("Share text");
  await tapControl("Share text");

  expect(share.mock.calls).toEqual([
    [
      {
        title: "Repairs at 2750 Hollin Gate Rd",
        message: expect.stringContaining("$"),
      },
    ],
  ]);
});

test("a share sheet that fails to open says so", async () => {
  share.mockRejectedValue(new Error("Failed to open share dialog"));
  await tapControl("Share text");

  expect(screen.getByText("Something went wrong. Try again.")).toBeVisible();
  expect(takeErrorReports()).toEqual(["shareSellerText"]);
});
