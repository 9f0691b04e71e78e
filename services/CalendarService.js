import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";

/** Android's form, and iOS's from version 17, run outside the app and need no permission. */
const needsPermission = () =>
  Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17;

/** The phone's calendar. */
const calendar = {
  /**
   * Opens the system's new-event form. Resolves to "saved", "canceled" or "denied".
   * Android doesn't report what the user chose, so there it is always "saved".
   */
  async openEventForm({ title, location, notes, start, end }) {
    if (needsPermission()) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) return "denied";
    }
    const { action } = await createEventInCalendarAsync({
      title,
      location,
      notes,
      startDate: new Date(start),
      endDate: new Date(end),
    });
    return action === "canceled" ? "canceled" : "saved";
  },
};

export default calendar;
