import {
  chooseDay,
  chooseTime,
  renderApp,
  tapControl,
} from "../../support/app";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { androidPickerModule } from "../../support/jest/androidPickers";
import { DEAL_IDS } from "../../support/screens/scenario";
import { openStep } from "../submitting/support/dealForm";

describe("a date field", () => {
  let app;
  beforeEach(async () => {
    app = await openStep("numbers");
  });

  test("the system picker's choice is saved as a calendar day", async () => {
    await chooseDay("Closing date", "2027-03-19");
    expect(app.getSavedDeal().closingDate).toBe("2027-03-19");
  });

  test("the system picker offers no closing date before today", async () => {
    await tapControl(/^Closing date/);
    const { minimumDate } =
      Platform.OS === "ios"
        ? screen.UNSAFE_getByType("RNDateTimePicker").props
        : androidPickerModule.open.mock.lastCall[0];

    expect(minimumDate).toBe(new Date(2027, 2, 2).getTime());
  });

  test("an optional date can be cleared", async () => {
    await chooseDay("Closing date", "2027-03-19");
    androidPickerModule.open.mockResolvedValueOnce({
      action: "neutralButtonAction",
    });
    await tapControl(/^Closing date/);
    if (Platform.OS === "ios") await tapControl("Clear");

    expect(app.getSavedDeal().closingDate).toBeNull();
  });
});

test("a time field shows the system picker's choice", async () => {
  await renderApp({ user: "Renee", path: `calendar/${DEAL_IDS.live}/add` });
  await chooseTime("From", 10 * 60 + 30);
  expect(screen.getByLabelText("From: 10:30 AM")).toBeVisible();
});
