import { createCatalog } from "@/utils/catalog";
import { createIssuePredicate } from "@/utils/issueFilter";

import fixture from "../../server/test/fixtures/issue-filter-cases.json";
import { createIssueSummary, operations } from "../support/factories";

// A name serves as its own id here, as a username does in the fixture's filters.
const toNamedItems = (names) => names.map((name) => ({ id: name, name }));

const catalog = createCatalog([
  {
    ...operations,
    boards: [{ id: "board", columns: toNamedItems(fixture.issues.map((issue) => issue.column)) }],
    issueTypes: toNamedItems(fixture.issues.map((issue) => issue.type)),
    labels: toNamedItems(fixture.issues.flatMap((issue) => issue.labels)),
  },
]);

const issues = fixture.issues.map((issue, index) =>
  createIssueSummary(index, {
    key: issue.key,
    title: issue.title,
    priority: issue.priority,
    assigneeId: issue.assignee,
    reporterId: issue.reporter,
    typeId: issue.type,
    labelIds: issue.labels,
    columnId: issue.column,
  }),
);

it.each(fixture.cases.map((testCase) => [testCase.title, testCase]))(
  "%s",
  (_title, { filter, expectedKeys }) => {
    const keys = issues.filter(createIssuePredicate(filter, catalog)).map(({ key }) => key);

    expect(keys.sort()).toEqual([...expectedKeys].sort());
  },
);
