const INK = "#1D2327";
const ACTION = "#377473";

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
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      // The system's new-event form needs neither.
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
    ],
  },
  web: { favicon: "./assets/favicon.png" },
  plugins: [
    "@rnmapbox/maps",
    // Without a scene manifest, an app built with Xcode 27 crashes at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-calendar",
      {
        calendarPermission: "Gablemark adds your showings to your calendar.",
        // expo-calendar links the Reminders API, and the App Store checks linked APIs for usage strings.
        remindersPermission:
          "Gablemark’s calendar library includes reminders. Gablemark never reads your reminders.",
      },
    ],
    [
      "@react-native-community/datetimepicker",
      {
        android: {
          datePicker: { colorAccent: { light: ACTION } },
          timePicker: { numbersSelectorColor: { light: ACTION } },
        },
      },
    ],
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
          "Gablemark uses the photos you choose to show a property or to attach a document.",
        cameraPermission:
          "Gablemark uses the camera when you photograph a property or a document.",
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
        // expo-location links CoreMotion, and the App Store refuses an upload without this string.
        motionUsagePermission:
          "Gablemark’s location library includes motion detection. Gablemark never reads your motion activity.",
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ACTION },
    ],
  ],
};
