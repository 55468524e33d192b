const path = require("node:path");
const { version } = require("./package.json");

const ID = "app.peelwell.labels";
// Both stores want a higher number with every upload.
const BUILD_NUMBER = 1;
const CYAN = "#00688b";
const LIGHT_PAGE = "#faf9f7";
const DARK_PAGE = "#16181a";

/** Absolute, because dev/ is an Expo project of its own and shares these files. */
function asset(name) {
  return path.join(__dirname, "assets", name);
}

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Peelwell",
  slug: "peelwell",
  scheme: "peelwell",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: asset("icon.png"),
  ios: {
    bundleIdentifier: ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" runs inside the app and needs this wording.
      NSPhotoLibraryAddUsageDescription: "Peelwell saves a label image when you choose Save Image.",
    },
  },
  android: {
    package: ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: asset("adaptive-foreground.png"),
      monochromeImage: asset("adaptive-monochrome.png"),
      backgroundColor: CYAN,
    },
    // Expo's template and libraries ask for these. WRITE_EXTERNAL_STORAGE stays, because the
    // camera needs it before Android 10.
    blockedPermissions: [
      "android.permission.INTERNET",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    // No `root`: src/app is the default, and Expo refuses one that lies outside dev/.
    ["expo-router", { sitemap: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Peelwell uses the camera when you take a photo for a label.",
        photosPermission: "Peelwell uses the photo you choose on your label.",
        microphonePermission: false,
      },
    ],
    // A mirrored layout would move the touch targets off the label and sheet drawn beneath them.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-splash-screen",
      {
        image: asset("splash-light.png"),
        imageWidth: 200,
        backgroundColor: LIGHT_PAGE,
        dark: { image: asset("splash-dark.png"), backgroundColor: DARK_PAGE },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};
