import { Linking, Platform } from "react-native";
import Toast from "react-native-toast-message";
import { directionsLink, mailLink, openLink } from "../../../utils/links";

const MAPS_PREFIX = { ios: "maps://?daddr=", android: "geo:0,0?q=" }[
  Platform.OS
];
const PLACE = {
  address: "4 Elm & Oak #2",
  city: "Columbus",
  state: "OH",
  zip: "43211",
  lat: 40.01,
  lng: -82.97,
};

test("directions to an approximate pin use the encoded address", () => {
  expect(directionsLink({ ...PLACE, pinPlaced: false })).toBe(
    `${MAPS_PREFIX}4%20Elm%20%26%20Oak%20%232%2C%20Columbus%2C%20OH%2043211`,
  );
});

test("directions to a pin placed by hand use its coordinates", () => {
  expect(directionsLink({ ...PLACE, pinPlaced: true })).toBe(
    `${MAPS_PREFIX}40.01%2C-82.97`,
  );
});

test("a mail link encodes the address", () => {
  expect(mailLink("bea+deals@example.com")).toBe(
    "mailto:bea%2Bdeals@example.com",
  );
});

test("a link that no app handles gives a message", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No handler"));
  jest.spyOn(Toast, "show");
  await openLink("tel:+16145550142");

  expect(Toast.show).toHaveBeenCalledWith({
    position: "bottom",
    text1: "No app on this device can open that.",
  });
});
