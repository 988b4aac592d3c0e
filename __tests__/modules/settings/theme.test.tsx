import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { Appearance, StyleSheet, useColorScheme } from "react-native";

import { darkColors, lightColors } from "@/styles/colors";

import { signOut } from "../../support/accountScreens";
import { renderApp, restartApp } from "../../support/renderApp";
import { openTab, pressButton, pressByRole } from "../../support/userActions";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

beforeEach(() => useColorScheme.mockReturnValue("light"));

function getTextColor(text) {
  return StyleSheet.flatten(screen.getAllByText(text)[0].props.style).color;
}

async function selectTheme(label) {
  await openTab("Settings");
  await pressByRole("radio", label);
}

it("applies Dark at once, also to native views", async () => {
  await renderApp();

  await selectTheme("Dark");

  expect(getTextColor("Haptics")).toBe(darkColors.text);
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

it("applies Light on a dark phone", async () => {
  useColorScheme.mockReturnValue("dark");
  await renderApp();

  await selectTheme("Light");

  expect(getTextColor("Haptics")).toBe(lightColors.text);
});

it("follows the phone again on System", async () => {
  useColorScheme.mockReturnValue("dark");
  await renderApp();
  await selectTheme("Light");

  await selectTheme("System");

  expect(getTextColor("Haptics")).toBe(darkColors.text);
  expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

it("draws the first frame of the next launch in the chosen theme", async () => {
  const device = await renderApp();
  await selectTheme("Dark");
  let firstFrame;
  SplashScreen.hide.mockImplementationOnce(() => {
    firstFrame = { tree: JSON.stringify(screen.toJSON()), scheme: setColorScheme.mock.lastCall[0] };
  });

  await restartApp(device);

  expect(firstFrame.scheme).toBe("dark");
  expect(firstFrame.tree).toContain(darkColors.background);
  expect(firstFrame.tree).not.toContain(lightColors.background);
});

it("applies Dark to the status bar and the keyboard of a form", async () => {
  await renderApp();
  await selectTheme("Dark");

  await pressButton(/^Security/);
  await pressButton("Change password");

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("light");
  expect(screen.getByLabelText("New password")).toHaveProp("keyboardAppearance", "dark");
});

it("applies Dark to sheets", async () => {
  await renderApp();
  await selectTheme("Dark");

  await pressButton("Sign out");

  expect(getTextColor("Sign out?")).toBe(darkColors.text);
});

it("keeps the theme after a sign-out", async () => {
  await renderApp();
  await selectTheme("Dark");

  await signOut();

  expect(getTextColor("No account?")).toBe(darkColors.text);
});
