import { screen } from "@testing-library/react-native";

import { openSecurity } from "../../support/accountScreens";
import { maya } from "../../support/factories";
import { httpError } from "../../support/mockServer";
import { renderApp, restartApp } from "../../support/renderApp";
import { pressButton, typeText } from "../../support/userActions";

const ROUTE = "POST /auth/2fa/disable";
const USER = { ...maya, twoFactorEnabled: true };

async function openForm(password, reply) {
  const device = await renderApp({ user: USER });
  device.server.on(ROUTE, () => reply);
  await openSecurity();
  await pressButton("Turn off two-step verification");
  typeText("Password", password);
  return device;
}

async function submitCode() {
  typeText("6-digit code", "123456");
  await pressButton("Turn off");
}

it("turns off with the password and a code", async () => {
  const { server } = await openForm("my password");

  await submitCode();

  expect(server.getRequests(ROUTE)[0].body).toEqual({ password: "my password", code: "123456" });
  expect(screen.getByText("Two-step verification is off")).toBeOnTheScreen();
});

it("accepts a recovery code in place of the code", async () => {
  const { server } = await openForm("my password");

  await pressButton("Use a recovery code");
  typeText("Recovery code", "abcd-efgh-jkmn");
  await pressButton("Turn off");

  expect(server.getRequests(ROUTE)[0].body.code).toBe("abcd-efgh-jkmn");
});

it("asks for a missing password without using the code", async () => {
  const { server } = await openForm("");

  await submitCode();

  expect(screen.getByRole("alert")).toHaveTextContent("Enter your password.");
  expect(server.getRequests(ROUTE)).toEqual([]);
});

it.each([
  ["invalid_password", "That password isn’t right."],
  ["invalid_code", "That code isn’t right. Check it and try again."],
])("stays on the form after %s", async (errorCode, expectedMessage) => {
  await openForm("my password", httpError(400, errorCode));

  await submitCode();

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

it("returns to Security if another device has turned it off", async () => {
  await openForm("my password", httpError(409, "two_factor_not_enabled"));

  await submitCode();

  expect(screen.getByText("Two-step verification is off")).toBeOnTheScreen();
});

it("shows the new state, with changes disabled, after an offline restart", async () => {
  const device = await openForm("my password");
  await submitCode();
  device.server.isOffline = true;

  await restartApp(device);
  await openSecurity();

  expect(screen.getByRole("button", { name: "Set up two-step verification" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Change password" })).toBeDisabled();
});
