// Lets this file import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from "expo/config-plugins";

import { requireApiUrl } from "./src/adapters/native/requireApiUrl";
import { darkColors, lightColors } from "./src/styles/colors";

const APPLICATION_ID = "app.tessera.mobile";

/** Android draws its date dialog and text handles in colorAccent, which defaults to teal. */
const withAndroidAccentColor: ConfigPlugin = (baseConfig) =>
  withAndroidStyles(baseConfig, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return stylesConfig;
  });

const config: ExpoConfig = {
  name: "Tessera",
  slug: "tessera",
  version: "1.0.0",
  scheme: "tessera",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: darkColors.primaryFill,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        "Tessera uses the camera when you attach a photo or video to an issue or comment.",
      NSMicrophoneUsageDescription:
        "Tessera uses the microphone to record sound for a video that you attach.",
      NSPhotoLibraryUsageDescription:
        "Tessera opens your photos when you attach one to an issue or comment.",
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: lightColors.header,
    },
    // The offline cache holds the organisation's issues, which must stay out of personal backups.
    allowBackup: false,
    // Attachments come from the system's camera app and pickers, which need no permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: lightColors.header,
        dark: { backgroundColor: darkColors.header },
      },
    ],
    ["react-native-permissions", { iosPermissions: ["Camera"] }],
  ],
};

// A function, because Expo loads this module before it sets NODE_ENV and reads .env files.
export default function createConfig(): ExpoConfig {
  // Fails a release build that would otherwise crash at launch.
  if (process.env.NODE_ENV === "production") requireApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return withAndroidAccentColor(structuredClone(config));
}
