import { screen } from "@testing-library/react-native";
import { notificationAsync, selectionAsync } from "expo-haptics";

import { openTab, signOut, submitSignInForm } from "../../support/accountScreens";
import { pressByRole } from "../../support/issueList";
import { httpError } from "../../support/mockServer";
import { renderApp, restartApp } from "../../support/renderApp";

async function switchHapticsOff() {
  const device = await renderApp();
  await openTab("Settings");
  await pressByRole("Haptics", "switch");
  return device;
}

it("vibrates on a selection by default", async () => {
  await renderApp();
  await openTab("Settings");

  await pressByRole("Comments", "switch");

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it("does not vibrate on a selection or an error once switched off", async () => {
  const { server } = await switchHapticsOff();
  server.on("POST /auth/login", () => httpError(400, "invalid_credentials"));

  await pressByRole("Comments", "switch");
  await signOut();
  await submitSignInForm("maya");

  expect(screen.getByText("That email, username or password isn’t right.")).toBeOnTheScreen();
  expect(selectionAsync).not.toHaveBeenCalled();
  expect(notificationAsync).not.toHaveBeenCalled();
});

it("stays off after a restart", async () => {
  await restartApp(await switchHapticsOff());
  await openTab("Settings");

  await pressByRole("Comments", "switch");

  expect(screen.getByRole("switch", { name: "Haptics" })).not.toBeChecked();
  expect(selectionAsync).not.toHaveBeenCalled();
});

it("vibrates when switched on again", async () => {
  await switchHapticsOff();

  await pressByRole("Haptics", "switch");

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
