import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { parseIssueUrl } from "@/utils/issueUrl";

import { createIssue, createSession, dev } from "../../support/factories";
import { openUrl } from "../../support/issueScreens";
import { advanceTime, renderApp } from "../../support/renderApp";
import { getButton, pressButton } from "../../support/userActions";

const createIssues = () => [createIssue(42, { assigneeId: dev.id })];

test.each([
  ["tessera://issues/OPS-42", "OPS-42"],
  ["tessera://issues/ops-42/", "OPS-42"],
  ["tessera://issues/OPS-42?source=chat", "OPS-42"],
  ["tessera://issues/OPS-42x", null],
  ["tessera://issues/", null],
  ["tessera://expo-development-client/?url=http%3A%2F%2Flocalhost", null],
])("parseIssueUrl(%s) returns %s", (url, expectedKey) => {
  expect(parseIssueUrl(url)).toBe(expectedKey);
});

test("a link that launches the app opens the issue above My Issues", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("tessera://issues/OPS-42");
  await renderApp({ issues: createIssues() });
  await advanceTime();
  expect(getButton("Title: Issue 42")).toBeOnTheScreen();

  await pressButton("Back");

  expect(screen.getByRole("heading", { name: "My Issues" })).toBeOnTheScreen();
});

test("a link that arrives while signed out opens the issue after sign-in", async () => {
  const { server } = await renderApp({ user: null, issues: createIssues() });
  server.on("POST /auth/login", () => createSession());
  await openUrl("tessera://issues/OPS-42");

  fireEvent.changeText(screen.getByLabelText("Email or username"), "maya");
  fireEvent.changeText(screen.getByLabelText("Password"), "correct password");
  await pressButton("Sign in");
  await advanceTime();

  expect(getButton("Title: Issue 42")).toBeOnTheScreen();
});

test("a link to an unknown key shows the gone state", async () => {
  await renderApp({ issues: createIssues() });

  await openUrl("tessera://issues/OPS-999");

  expect(screen.getByText("OPS-999 isn’t available")).toBeOnTheScreen();
});
