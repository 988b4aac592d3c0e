import { fireEvent, screen } from "@testing-library/react-native";

import { createIssue, createIssueSummary } from "../../support/factories";
import { getPatchBodies, openIssueRow } from "../../support/issueScreens";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, renderApp } from "../../support/renderApp";
import { getButton, pressButton, queryButton } from "../../support/userActions";

const createLink = (relation, number) => ({
  id: `link-${number}`,
  relation,
  issue: createIssueSummary(number),
});

/** Opens OPS-1. OPS-2 and OPS-3 exist too. */
async function renderIssue(fields = {}, secondIssueFields = {}) {
  const issues = [createIssue(1, fields), createIssue(2, secondIssueFields), createIssue(3)];
  const device = await renderApp({ issues });
  const [issue] = issues;
  device.server.on("POST /issues/:id/links", ({ body: { toIssueId, ...link } }) => {
    issue.links.push({ ...link, issue: issues.find(({ id }) => id === toIssueId) });
    return issue.links.at(-1);
  });
  device.server.on("DELETE /issues/:id/links/:linkId", ({ params }) => {
    issue.links = issue.links.filter(({ id }) => id !== params.linkId);
    return null;
  });
  await openIssueRow("OPS-1");
  return device;
}

async function openLinkSearch(relationLabel) {
  await pressButton("Add link");
  await pressButton(relationLabel);
}

describe("sub-issues", () => {
  const subIssues = [
    createIssueSummary(2, { parentId: "issue-1" }),
    createIssueSummary(3, { parentId: "issue-1", columnId: "column-done" }),
  ];

  test("show their status and the progress", async () => {
    await renderIssue({ subIssues });

    expect(getButton("OPS-3, Issue 3, Done")).toBeOnTheScreen();
    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
  });

  test("link to their parent", async () => {
    await renderIssue({ subIssues }, { parentId: "issue-1" });
    await pressButton("OPS-2, Issue 2, To do");

    await pressButton("Parent: OPS-1, Issue 1");

    expect(getButton("Title: Issue 1")).toBeOnTheScreen();
  });

  test("cannot be chosen as their parent's parent, nor can the issue itself", async () => {
    await renderIssue({}, { parentId: "issue-1" });
    await pressButton("More actions");

    await pressButton("Set parent");

    expect(screen.getAllByRole("button", { name: /^Issue \d, OPS-\d$/ })).toEqual([
      getButton("Issue 3, OPS-3"),
    ]);
  });

  test("a parent cycle that the server rejects is rolled back and explained", async () => {
    const { server } = await renderIssue();
    server.on("PATCH /issues/:id", () => httpError(400, "parent_cycle"));
    await pressButton("More actions");
    await pressButton("Set parent");

    await pressButton("Issue 3, OPS-3");

    expect(screen.getByText(/can’t be a sub-issue of its own sub-issue/)).toBeOnTheScreen();
    expect(queryButton(/^Parent:/)).toBeNull();
  });

  test("can be removed from their parent", async () => {
    const device = await renderIssue({ parentId: "issue-2" });
    await pressButton("More actions");

    await pressButton("Remove from parent");

    expect(getPatchBodies(device)).toEqual([{ parentId: null }]);
  });
});

describe("linked tickets", () => {
  test.each([
    ["blocks", "Blocks"],
    ["is_blocked_by", "Is blocked by"],
    ["relates_to", "Relates to"],
    ["duplicates", "Duplicates"],
    ["is_duplicated_by", "Is duplicated by"],
  ])("%s is added and listed as %s", async (relation, label) => {
    const { server } = await renderIssue();
    await openLinkSearch(label);

    await pressButton("Issue 2, OPS-2");

    expect(server.getRequests("POST /issues/issue-1/links")[0].body).toMatchObject({
      relation,
      toIssueId: "issue-2",
    });
    expect(getButton(`${label}, OPS-2, Issue 2, To do`)).toBeOnTheScreen();
  });

  test("the search omits the issue itself and an issue with the same link", async () => {
    await renderIssue({ links: [createLink("blocks", 2)] });

    await openLinkSearch("Blocks");

    expect(screen.getAllByRole("button", { name: /^Issue \d, OPS-\d$/ })).toEqual([
      getButton("Issue 3, OPS-3"),
    ]);
  });

  test("a search term that only looks like a key can be searched in titles", async () => {
    await renderIssue({}, { title: "Read UTF-8 names" });
    await openLinkSearch("Blocks");
    fireEvent.changeText(screen.getByRole("searchbox"), "UTF-8");
    await advanceTime();
    await advanceTime();

    await pressButton("Search titles instead");

    expect(getButton("Read UTF-8 names, OPS-2")).toBeOnTheScreen();
  });

  test("Undo restores a removed link", async () => {
    await renderIssue({ links: [createLink("blocks", 2)] });
    await pressButton("Remove link to OPS-2");
    expect(queryButton(/^Blocks, OPS-2/)).toBeNull();

    await pressButton("Undo");

    expect(getButton(/^Blocks, OPS-2/)).toBeOnTheScreen();
  });

  test("when the first of two removals is rejected, only its link returns", async () => {
    const { server } = await renderIssue({
      links: [createLink("blocks", 2), createLink("blocks", 3)],
    });
    const firstReply = createDeferredReply();
    server.on("DELETE /issues/:id/links/link-2", () => firstReply.promise);
    await pressButton("Remove link to OPS-2");
    await pressButton("Remove link to OPS-3");

    firstReply.resolve(httpError(500, "internal_error"));
    await advanceTime();

    expect(getButton(/^Blocks, OPS-2/)).toBeOnTheScreen();
    expect(queryButton(/^Blocks, OPS-3/)).toBeNull();
  });
});
