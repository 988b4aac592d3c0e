import { fireEvent, screen } from "@testing-library/react-native";

import { operations } from "../../support/factories";
import { httpError } from "../../support/mockServer";
import { advanceTime, restartApp } from "../../support/renderApp";
import { openTab, pressButton, pressByRole } from "../../support/userActions";
import { createProject, renderBoard } from "./support";

const website = createProject("WEB", "Website", ["Storefront", "Marketing"]);
const research = createProject("RES", "Research", []);

const renderProjects = () => renderBoard({ projects: [research, operations, website] });
const openSwitcher = () => pressButton(/^Switch board:/);

function expectTitle(path) {
  expect(screen.getByRole("button", { name: `Switch board: ${path}` })).toBeOnTheScreen();
}

async function selectMarketingBoard() {
  await openSwitcher();
  await pressButton("2 boards in Website");
  await pressByRole("radio", "Marketing");
}

async function restartOnBoard(device) {
  await restartApp(device);
  await openTab("Board");
}

it("starts on the first project that has a board", async () => {
  await renderProjects();

  expectTitle("Operations, Platform");
});

it("shows the first board of the chosen project", async () => {
  await renderProjects();

  await openSwitcher();
  await pressButton("Website");

  expectTitle("Website, Storefront");
});

it("keeps the chosen board over a restart", async () => {
  const device = await renderProjects();
  await selectMarketingBoard();

  await restartOnBoard(device);

  expectTitle("Website, Marketing");
});

it("falls back to the project's first board when the chosen one is gone", async () => {
  const device = await renderProjects();
  await selectMarketingBoard();
  device.data.projects = [research, operations, createProject("WEB", "Website", ["Storefront"])];

  await restartOnBoard(device);

  expectTitle("Website, Storefront");
});

it("falls back to another project when the chosen one is gone", async () => {
  const device = await renderProjects();
  await selectMarketingBoard();
  device.data.projects = [research, operations];

  await restartOnBoard(device);

  expectTitle("Operations, Platform");
});

it("finds a board by name among many projects", async () => {
  const others = [..."ABCDEFGH"].map((key) => createProject(key, `Team ${key}`, [`Sprint ${key}`]));
  await renderBoard({ projects: [...others, website] });
  await openSwitcher();

  fireEvent.changeText(screen.getByPlaceholderText("Search"), "market");
  await pressByRole("radio", "Marketing");

  expectTitle("Website, Marketing");
});

it("says that a project has no boards", async () => {
  await renderProjects();

  await openSwitcher();
  await pressButton("Research");

  expect(screen.getByText("No boards in this project")).toBeOnTheScreen();
});

it("says that a board has no columns", async () => {
  const boards = [{ ...operations.boards[0], columns: [] }];

  await renderBoard({ projects: [{ ...operations, boards }] });

  expect(screen.getByText("No columns on this board")).toBeOnTheScreen();
});

it("names the administrator's contact to a user without projects", async () => {
  await renderBoard({ projects: [] });

  expect(screen.getByText(/administrator at it@example\.com/)).toBeOnTheScreen();
});

it("shows an error when the projects cannot be loaded", async () => {
  await renderBoard({}, ({ server }) =>
    server.on("GET /projects", () => httpError(500, "internal_error")),
  );
  await advanceTime(5000);

  expect(screen.getByText("Couldn’t load your projects")).toBeOnTheScreen();
});
