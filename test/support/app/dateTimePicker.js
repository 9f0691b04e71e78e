import { fireEvent, screen } from "@testing-library/react-native";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";
import { androidPickerModule } from "../jest/androidPickers";
import { tapControl } from "./controls";

/** Opens the system picker of the field `label` and confirms `date`, from the native side. */
async function chooseDate(label, date) {
  const timestamp = date.getTime();
  const openPicker = () => tapControl(new RegExp(`^${label}: `));
  if (Platform.OS === "android") {
    androidPickerModule.open.mockResolvedValueOnce({
      action: "dateSetAction",
      timestamp,
    });
    await openPicker();
  } else {
    await openPicker();
    fireEvent(screen.UNSAFE_getByType("RNDateTimePicker"), "change", {
      nativeEvent: { timestamp },
    });
    await tapControl("Done");
  }
}

/** `day` is YYYY-MM-DD. */
export const chooseDay = (label, day) => chooseDate(label, parseISO(day));

export const chooseTime = (label, minuteOfDay) =>
  chooseDate(label, new Date(2000, 0, 1, 0, minuteOfDay));
