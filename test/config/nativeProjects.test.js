import { execFileSync } from "node:child_process";

let infoPlist;
let androidManifest;

// Runs every config plugin as a prebuild does, with no SDK and no network.
beforeAll(() => {
  const output = execFileSync(
    "node_modules/.bin/expo",
    ["config", "--type", "introspect", "--json"],
    { env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
});

describe("Info.plist", () => {
  const listUsageKeys = () =>
    Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

  test("has the scene manifest that iOS 27 needs to launch", () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toHaveLength(1);
  });

  test("has a usage string for each API that the app uses or links, and no other", () => {
    expect(listUsageKeys().sort()).toEqual([
      "NSCalendarsFullAccessUsageDescription",
      "NSCalendarsUsageDescription",
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryUsageDescription",
      "NSRemindersFullAccessUsageDescription",
      "NSRemindersUsageDescription",
    ]);
  });

  test("has no plugin's generic usage string, which App Review refuses", () => {
    for (const key of listUsageKeys())
      expect(infoPlist[key]).toMatch(/^Gablemark/);
  });

  test("declares that it uses only exempt encryption", () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });
});

describe("AndroidManifest.xml", () => {
  const listPermissions = ({ isRemoved }) =>
    androidManifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();

  test("requests only the permissions that the app uses", () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("removes the permissions that libraries would add", () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      "READ_CALENDAR",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_CALENDAR",
    ]);
  });

  test("keeps drafts out of backups", () => {
    expect(androidManifest.application[0].$["android:allowBackup"]).toBe(
      "false",
    );
  });
});
