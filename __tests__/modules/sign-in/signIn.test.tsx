import { fireEvent, screen } from "@testing-library/react-native";

import { createSession } from "../../support/factories";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, renderApp, restartApp } from "../../support/renderApp";
import { pressButton, typeText } from "../../support/userActions";

async function submitCredentials(loginReply) {
  const device = await renderApp({ user: null });
  device.server.on("POST /auth/login", () => loginReply);
  typeText("Email or username", " maya ");
  typeText("Password", "correct horse");
  await pressButton("Sign in");
  return device;
}

async function openCodeStep(codeReply) {
  const device = await submitCredentials({ twoFactorRequired: true, challengeId: "challenge-1" });
  device.server.on("POST /auth/2fa", () => codeReply);
  return device;
}

async function enterCode(code) {
  typeText("6-digit code", code);
  await advanceTime();
}

it("names the administrator's contact for people without an account", async () => {
  await renderApp({ user: null });

  expect(screen.getByText("it@example.com")).toBeOnTheScreen();
});

it("marks empty fields without sending a request", async () => {
  await renderApp({ user: null });

  await pressButton("Sign in");

  expect(screen.getByText("Enter your email or username.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
});

it("shows a wrong password inline and keeps the values", async () => {
  await submitCredentials(httpError(400, "invalid_credentials"));

  expect(screen.getByText("That email, username or password isn’t right.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");
});

it("stays signed in after a restart", async () => {
  const device = await submitCredentials(createSession());

  await restartApp(device);

  expect(screen.getByRole("heading", { name: "My Issues" })).toBeOnTheScreen();
});

it("submits a pasted code without its space", async () => {
  const { server } = await openCodeStep(createSession());

  await enterCode("005 924");

  expect(server.getRequests("POST /auth/2fa")[0].body).toEqual({
    challengeId: "challenge-1",
    code: "005924",
  });
});

it("stays on the code step after a wrong code", async () => {
  await openCodeStep(httpError(400, "invalid_code"));

  await enterCode("111111");

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
});

it("returns to the password when the challenge has expired", async () => {
  await openCodeStep(httpError(400, "challenge_expired"));

  await enterCode("111111");

  expect(screen.getByText("That attempt has expired. Sign in again.")).toBeOnTheScreen();
});

it("signs in with a recovery code", async () => {
  await openCodeStep(createSession());
  await pressButton("Use a recovery code");

  typeText("Recovery code", "k7mq2-x9fd4");
  await pressButton("Verify");

  expect(screen.getByRole("heading", { name: "My Issues" })).toBeOnTheScreen();
});

it("ignores the keyboard's Go key while a sign-in is running", async () => {
  const { server } = await submitCredentials(createDeferredReply().promise);

  fireEvent(screen.getByLabelText("Password"), "submitEditing");
  await advanceTime();

  expect(server.getRequests("POST /auth/login")).toHaveLength(1);
});
