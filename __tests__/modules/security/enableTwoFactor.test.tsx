import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { openSecurity, serializeAppData } from "../../support/accountScreens";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, renderApp } from "../../support/renderApp";
import { pressButton, typeText } from "../../support/userActions";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const SECRET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567";
const SETUP = { secret: SECRET, otpauthUri: `otpauth://totp/Tessera?secret=${SECRET}` };
const RECOVERY_CODES = Array.from({ length: 10 }, (_, index) => `abcd-efgh-000${index}`);

async function submitPassword(reply = SETUP) {
  const device = await renderApp();
  device.server.on("POST /auth/2fa/setup", () => reply);
  await openSecurity();
  await pressButton("Set up two-step verification");
  typeText("Password", "my password");
  await pressButton("Continue");
  return device;
}

async function submitCode(reply = { recoveryCodes: RECOVERY_CODES }) {
  const device = await submitPassword();
  device.server.on("POST /auth/2fa/enable", () => reply);
  typeText("6-digit code", "005 924");
  await advanceTime();
  return device;
}

it("refuses a wrong password beside its field", async () => {
  await submitPassword(httpError(400, "invalid_password"));

  expect(screen.getByRole("alert")).toHaveTextContent("That password isn’t right.");
});

it("shows the secret as a QR code and as text", async () => {
  await submitPassword();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(SETUP.otpauthUri);
  expect(screen.getByText("ABCD EFGH IJKL MNOP QRST UVWX YZ23 4567")).toBeOnTheScreen();
});

it("copies the secret without spaces", async () => {
  await submitPassword();

  await pressButton("Copy key");

  expect(setStringAsync).toHaveBeenCalledWith(SECRET);
});

it("opens the authenticator app, and says so if there is none", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));
  await submitPassword();

  await pressButton("Open authenticator app");

  expect(Linking.openURL).toHaveBeenCalledWith(SETUP.otpauthUri);
  expect(screen.getByText(/^There’s no authenticator app/)).toBeOnTheScreen();
});

it("stays off when the set-up is abandoned", async () => {
  await submitPassword();

  await pressButton("Back");

  expect(screen.getByText("Two-step verification is off")).toBeOnTheScreen();
});

it("refuses a wrong code beside its field", async () => {
  await submitCode(httpError(400, "invalid_code"));

  expect(screen.getByRole("alert")).toHaveTextContent(/^That code isn’t right/);
});

it("shows the recovery codes and copies them one a line", async () => {
  await submitCode();

  await pressButton("Copy codes");

  expect(screen.getAllByText(/^abcd-efgh/)).toHaveLength(10);
  expect(setStringAsync).toHaveBeenCalledWith(RECOVERY_CODES.join("\n"));
});

it("keeps the recovery codes when going back is cancelled", async () => {
  await submitCode();

  await pressButton("Back");
  await pressButton("Stay");

  expect(screen.getByText(RECOVERY_CODES[0])).toBeOnTheScreen();
});

it("asks before going back while the recovery codes are being fetched", async () => {
  await submitCode(createDeferredReply().promise);

  await pressButton("Back");

  expect(screen.getByText("Leave without your recovery codes?")).toBeOnTheScreen();
});

it("shows two-step verification as on in Security and Settings once the codes are saved", async () => {
  await submitCode();

  await pressButton("I’ve saved them");
  expect(screen.getByText("Two-step verification is on")).toBeOnTheScreen();
  await pressButton("Back");
  expect(screen.getByText("Two-step on")).toBeOnTheScreen();
});

it("returns to Security if another device has turned it on", async () => {
  await submitPassword(httpError(409, "two_factor_already_enabled"));

  expect(screen.getByText("Two-step verification is on")).toBeOnTheScreen();
});

it("keeps the password, the secret and the codes out of the store and the storage", async () => {
  const device = await submitCode();

  expect(screen.getByText(RECOVERY_CODES[0])).toBeOnTheScreen();
  expect(await serializeAppData(device)).not.toMatch(/my password|ABCDEFGH|abcd-efgh/);
});
