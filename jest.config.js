const TRANSFORMED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@10play",
  "@native-html",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
  "otpauth",
  "stringify-entities",
  "character-entities",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/__tests__", "<rootDir>/src"],
    testMatch: ["<rootDir>/__tests__/**/*.test.ts?(x)"],
    testEnvironment: "<rootDir>/__tests__/support/setupEnvironment.js",
    setupFiles: ["<rootDir>/__tests__/support/setupMocks.js"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setupConsole.js"],
    clearMocks: true,
    moduleNameMapper: {
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "^react-native-gesture-handler$": "<rootDir>/node_modules/react-native-gesture-handler/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
