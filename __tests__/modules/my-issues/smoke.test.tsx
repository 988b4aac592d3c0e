import { screen } from "@testing-library/react-native";
import { createIssue } from "../../support/factories";
import { renderApp } from "../../support/renderApp";
it("x", async () => {
  await renderApp({ issues: [createIssue(1)] });
  expect(screen.getByText("Issue 1")).toBeOnTheScreen();
});
