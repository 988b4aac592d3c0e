import { screen } from "@testing-library/react-native";

import { openSecurity, serializeAppData } from "../../support/accountScreens";
import { httpError, networkError } from "../../support/mockServer";
import { renderApp } from "../../support/renderApp";
import { pressButton, typeText } from "../../support/userActions";

const ROUTE = "POST /auth/password";

async function submitPasswordChange(currentPassword, newPassword, reply) {
  const device = await renderApp();
  device.server.on(ROUTE, () => reply);
  await openSecurity();
  await pressButton("Change password");
  typeText("Current password", currentPassword);
  typeText("New password", newPassword);
  await pressButton("Save password");
  return device;
}

it("sends both passwords as typed and returns to Security", async () => {
  const { server } = await submitPasswordChange("old password", " 10 chars ");

  expect(server.getRequests(ROUTE)[0].body).toEqual({
    currentPassword: "old password",
    newPassword: " 10 chars ",
  });
  expect(screen.getByRole("heading", { name: "Security" })).toBeOnTheScreen();
  expect(screen.getByText(/^Password changed/)).toBeOnTheScreen();
});

it.each([
  ["Enter your current password.", "", "a new password"],
  ["Use at least 10 characters.", "old password", "123456789"],
  ["A password has at most 256 characters.", "old password", "x".repeat(257)],
  ["Choose a password that isn’t your current one.", "old password", "old password"],
])("sends nothing and says: %s", async (expectedMessage, currentPassword, newPassword) => {
  const { server } = await submitPasswordChange(currentPassword, newPassword);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(server.getRequests(ROUTE)).toEqual([]);
});

it.each([
  ["That password isn’t right.", httpError(400, "invalid_password")],
  ["Too many attempts. Wait a few minutes and try again.", httpError(429, "rate_limited")],
  ["Can’t reach the server. Check your connection.", networkError()],
])("keeps the form and says: %s", async (expectedMessage, reply) => {
  await submitPasswordChange("old password", "a new password", reply);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText("New password")).toHaveDisplayValue("a new password");
});

it("asks before dropping typed passwords", async () => {
  await submitPasswordChange("old password", "short");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("keeps the passwords out of the store and the storage", async () => {
  const refusal = httpError(400, "invalid_password");
  const device = await submitPasswordChange("old password", "a new password", refusal);

  expect(await serializeAppData(device)).not.toMatch(/old password|a new password/);
});
