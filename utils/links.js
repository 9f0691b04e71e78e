import { Linking, Platform } from "react-native";
import { announce } from "./announce";
import { displayPlace } from "./deals";
import { reportError } from "./errors";

export const mailLink = (email) =>
  `mailto:${encodeURIComponent(email).replace("%40", "@")}`;

/** A pin placed by hand is exact; otherwise the address beats the ZIP code's center. */
export function directionsLink(place) {
  const to = encodeURIComponent(
    place.pinPlaced
      ? `${place.lat},${place.lng}`
      : `${place.address}, ${displayPlace(place)}`,
  );
  return Platform.select({
    ios: `maps://?daddr=${to}`,
    default: `geo:0,0?q=${to}`,
  });
}

export const openLink = (url) =>
  Linking.openURL(url).catch((error) => {
    reportError(error, "openLink");
    announce("No app on this device can open that.");
  });
