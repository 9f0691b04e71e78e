import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// Each side loads libraries that warn or throw on the other.
const { default: Root } =
  Platform.OS === "web"
    ? require("./app/BrowserRoot")
    : require("./app/PhoneRoot");

registerRootComponent(Root);
