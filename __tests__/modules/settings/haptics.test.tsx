import { screen } from "@testing-library/react-native";
import { notificationAsync, selectionAsync } from "expo-haptics";

import { signOut, submitSignInForm } from "../../support/accountScreens";
import { httpError } from "../../support/mockServer";
import { renderApp, restartApp } from "../../support/renderApp";
import { openTab, pressByRole } from "../../support/userActions";

async function switchHapticsOff() {
  const device = await renderApp();
  await openTab("Settings");
  await pressByRole("switch", "Haptics");
  return device;
}

it("vibrates on a selection by default", async () => {
  await renderApp();
  await openTab("Settings");

  await pressByRole("switch", "Comments");

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it("does not vibrate on a selection or an error once switched off", async () => {
  const { server } = await switchHapticsOff();
  server.on("POST /auth/login", () => httpError(400, "invalid_credentials"));

  await pressByRole("switch", "Comments");
  await signOut();
  await submitSignInForm("maya");

  expect(screen.getByText("That email, username or password isn’t right.")).toBeOnTheScreen();
  expect(selectionAsync).not.toHaveBeenCalled();
  expect(notificationAsync).not.toHaveBeenCalled();
});

it("stays off after a restart", async () => {
  await restartApp(await switchHapticsOff());
  await openTab("Settings");

  await pressByRole("switch", "Comments");

  expect(screen.getByRole("switch", { name: "Haptics" })).not.toBeChecked();
  expect(selectionAsync).not.toHaveBeenCalled();
});

it("vibrates when switched on again", async () => {
  await switchHapticsOff();

  await pressByRole("switch", "Haptics");

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
