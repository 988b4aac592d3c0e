import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { createIssue, maya } from "../../support/factories";
import {
  getPatchBodies,
  getTitleInput,
  goOffline,
  openIssueRow,
  selectFieldOption,
} from "../../support/issueScreens";
import { httpError } from "../../support/mockServer";
import { operationsWithTwoBoards, projectWithoutBoards, website } from "../../support/projects";
import { advanceTime, renderApp, restartApp } from "../../support/renderApp";
import { getButton, pressButton, queryButton } from "../../support/userActions";

const PROJECTS = [operationsWithTwoBoards, projectWithoutBoards, website];

/** Stores newIssue unless its id is stored already, as the server does. */
function storeIssue({ issues }, newIssue) {
  if (!issues.some(({ id }) => id === newIssue.id))
    issues.push(createIssue(issues.length + 1, newIssue));
  return issues.find(({ id }) => id === newIssue.id);
}

async function renderList(projects = PROJECTS) {
  const device = await renderApp({ projects, issues: projects.length > 0 ? [createIssue(1)] : [] });
  device.server.on("POST /issues", ({ body }) => storeIssue(device.data, body));
  return device;
}

async function renderForm(title = "", projects = PROJECTS) {
  const device = await renderList(projects);
  await pressButton("New issue");
  fireEvent.changeText(getTitleInput(), title);
  return device;
}

/** Submits once. The server stores the issue, but a proxy answers with an error. */
async function submitAndLoseReply({ server, data }) {
  server.on(
    "POST /issues",
    ({ body }) => storeIssue(data, body) && httpError(504, "service_unavailable"),
  );
  await pressButton("Create");
  server.on("POST /issues", ({ body }) => storeIssue(data, body));
}

describe("title", () => {
  test.each(["", " \n ", "a".repeat(201)])("%j disables Create", async (title) => {
    await renderForm(title);

    expect(getButton("Create")).toBeDisabled();
  });

  test("200 emoji are within the limit", async () => {
    await renderForm("🚀".repeat(200));

    expect(getButton("Create")).toBeEnabled();
  });

  test("a title that is too long stays whole and shows a counter", async () => {
    await renderForm("a".repeat(230));

    expect(getTitleInput()).toHaveDisplayValue("a".repeat(230));
    expect(screen.getByText("230 / 200")).toBeOnTheScreen();
  });
});

describe("fields", () => {
  test("default to the last project and board", async () => {
    const settings = { lastProjectId: "project-ops", lastBoardId: "board-incidents" };
    await AsyncStorage.setItem("settings", JSON.stringify(settings));

    await renderForm("", [website, operationsWithTwoBoards]);

    expect(getButton("Project, Operations")).toBeOnTheScreen();
    expect(getButton("Board, Incidents")).toBeOnTheScreen();
  });

  test("another board replaces the status with its closest column", async () => {
    await renderForm();
    await selectFieldOption("Status", "In review");

    await selectFieldOption("Board", "Incidents");

    expect(getButton("Status, Mitigating")).toBeOnTheScreen();
  });

  test("another project resets what does not fit it and keeps the rest", async () => {
    const { data } = await renderForm("Mine");
    await selectFieldOption("Type", "Bug");
    await selectFieldOption("Priority", "High");
    await selectFieldOption("Assignee", "Dev Kapoor");

    await selectFieldOption("Project", "Website");
    await pressButton("Create");

    expect(data.issues[1]).toMatchObject({
      title: "Mine",
      priority: "high",
      projectId: "project-web",
      boardId: "board-storefront",
      columnId: "board-storefront-todo",
      typeId: "type-story",
      assigneeId: null,
    });
  });

  test("a sub-issue gets its parent and the sub-task type", async () => {
    const { data } = await renderList();
    await openIssueRow("OPS-1");
    await pressButton("Add sub-issue");
    fireEvent.changeText(getTitleInput(), "Mine");

    await pressButton("Create");

    expect(data.issues[1]).toMatchObject({
      parentId: "issue-1",
      typeId: "type-subtask",
      assigneeId: maya.id,
    });
  });
});

describe("states", () => {
  test("a project without boards disables Create and says why", async () => {
    await renderForm("Mine");

    await selectFieldOption("Project", "Research");

    expect(screen.getByText("No boards in this project")).toBeOnTheScreen();
    expect(getButton("Create")).toBeDisabled();
  });

  test("a user without projects gets no form", async () => {
    await renderList([]);

    await pressButton("New issue");

    expect(screen.getByText("No projects yet")).toBeOnTheScreen();
    expect(queryButton("Create")).toBeNull();
  });

  test("Create is disabled offline", async () => {
    await goOffline(await renderForm("Mine"));

    expect(getButton("Create")).toBeDisabled();
  });
});

describe("submit", () => {
  test("opens the new issue, and Back returns to the list", async () => {
    await renderForm("Mine");

    await pressButton("Create");
    expect(getButton("Title: Mine")).toBeOnTheScreen();
    await pressButton("Back");

    expect(getButton(/^OPS-2, Mine/)).toBeOnTheScreen();
  });

  test("a failure keeps the form", async () => {
    const { server } = await renderForm("Mine");
    server.on("POST /issues", () => httpError(500, "internal_error"));

    await pressButton("Create");

    expect(screen.getByText("Couldn’t create the issue")).toBeOnTheScreen();
    expect(getTitleInput()).toHaveDisplayValue("Mine");
  });

  test("a double tap sends one request", async () => {
    const { server } = await renderForm("Mine");

    fireEvent.press(getButton("Create"));
    fireEvent.press(getButton("Create"));
    await advanceTime();

    expect(server.getRequests("POST /issues")).toHaveLength(1);
  });

  test("a retry after a lost reply stores one issue", async () => {
    const device = await renderForm("Mine");
    await submitAndLoseReply(device);

    await pressButton("Create");

    expect(device.data.issues.map(({ title }) => title)).toEqual(["Issue 1", "Mine"]);
    expect(getPatchBodies(device)).toEqual([]);
  });

  test("fields edited before the retry are saved", async () => {
    const device = await renderForm("Mine");
    await submitAndLoseReply(device);
    fireEvent.changeText(getTitleInput(), "Mine, edited");
    await selectFieldOption("Priority", "High");

    await pressButton("Create");

    expect(getPatchBodies(device)).toEqual([{ title: "Mine, edited", priority: "high" }]);
    expect(getButton("Title: Mine, edited")).toBeOnTheScreen();
  });

  test("a retry in another project opens the stored issue and says so", async () => {
    const device = await renderForm("Mine");
    await submitAndLoseReply(device);
    await selectFieldOption("Project", "Website");

    await pressButton("Create");

    expect(screen.getByText("Your first attempt had already created OPS-2.")).toBeOnTheScreen();
    expect(getPatchBodies(device)).toEqual([]);
  });
});

describe("draft", () => {
  test("Cancel with a title keeps the form until Discard is confirmed", async () => {
    await renderForm("Mine");

    await pressButton("Cancel");
    await pressButton("Keep editing");

    expect(getTitleInput()).toHaveDisplayValue("Mine");
  });

  test.each([
    ["discarding", ["Cancel", "Discard"]],
    ["creating", ["Create", "Back"]],
  ])("the next form is empty after %s", async (_description, buttonNames) => {
    await renderForm("Mine");
    for (const name of buttonNames) await pressButton(name);

    await pressButton("New issue");

    expect(getTitleInput()).toHaveDisplayValue("");
  });

  test("survives a restart", async () => {
    const device = await renderForm("Mine");
    await selectFieldOption("Priority", "High");
    await restartApp(device);

    await pressButton("New issue");

    expect(getTitleInput()).toHaveDisplayValue("Mine");
    expect(getButton("Priority, High")).toBeOnTheScreen();
  });
});
