const INK = "#1D2327";

export default {
  name: "Gablemark",
  slug: "gablemark",
  scheme: "gablemark",
  version: "2.0.0",
  orientation: "portrait",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "com.gablemark.app",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "com.gablemark.app",
    // Drafts and stored deals belong to one sign-in on one device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: INK,
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { favicon: "./assets/favicon.png" },
  plugins: [
    "@rnmapbox/maps",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: INK,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Gablemark uses the photos you choose to show a property to reviewers and buyers.",
        cameraPermission:
          "Gablemark uses the camera when you photograph a property.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Gablemark uses your location to center the map, show how far deals are and place a property’s pin.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: "#377473" },
    ],
  ],
};
