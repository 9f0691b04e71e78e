import * as Location from "expo-location";
import { MINUTE } from "@gablemark/domain";
import { reportError } from "../utils/errors";

const MAX_POSITION_AGE = 10 * MINUTE;
/** With precise location turned off, the system reports a radius of kilometers. */
const MAX_PRECISE_RADIUS_METERS = 100;

/** The device's position, or null when it is denied or unknown. Shows a prompt only when `ask` is true. */
export async function findPosition({ ask, precise = false }) {
  try {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return null;
    // A new fix can take many seconds indoors.
    const recentPosition = precise
      ? null
      : await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE });
    const { coords } =
      recentPosition ??
      (await Location.getCurrentPositionAsync({
        accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Low,
        mayShowUserSettingsDialog: ask,
      }));
    if (precise && coords.accuracy > MAX_PRECISE_RADIUS_METERS) return null;
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (error) {
    reportError(error, "findPosition");
    return null;
  }
}
