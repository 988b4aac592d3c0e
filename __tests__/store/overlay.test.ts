import fc from "fast-check";

import { overlayIssueCounts, overlayIssueList } from "@/store/issues/overlay";
import { editStarted, pendingEditsSlice } from "@/store/issues/pendingEdits.slice";

import { createIssueSummary } from "../support/factories";

const COLUMN_IDS = ["column-todo", "column-progress", "column-done"];
const ISSUE_COUNT = 6;

const fields = {
  columnId: fc.constantFrom(...COLUMN_IDS),
  priority: fc.constantFrom("high", "low"),
};
const issueFieldLists = fc.array(fc.record(fields), {
  minLength: ISSUE_COUNT,
  maxLength: ISSUE_COUNT,
});
const editLists = fc.array(
  fc.tuple(fc.nat(ISSUE_COUNT - 1), fc.record(fields, { requiredKeys: [] })),
);

const isHighPriority = (issue) => issue.priority === "high";

function countByColumn(issues) {
  const countIssues = (columnId) => issues.filter((issue) => issue.columnId === columnId).length;
  return { items: COLUMN_IDS.map((columnId) => ({ columnId, count: countIssues(columnId) })) };
}

it("keeps every count equal to its rows under any pending edits", () => {
  const property = fc.property(issueFieldLists, editLists, (issueFields, edits) => {
    const issues = issueFields.map((values, index) => createIssueSummary(index, values));
    const listedIssues = issues.filter(isHighPriority);
    const pendingEdits = edits
      .map(([index, patch]) => editStarted({ issue: issues[index], patch, updatedAt: "" }))
      .reduce(pendingEditsSlice.reducer, {});

    expect(overlayIssueCounts(countByColumn(listedIssues), pendingEdits, isHighPriority)).toEqual(
      countByColumn(overlayIssueList(listedIssues, pendingEdits, isHighPriority)),
    );
  });
  fc.assert(property, { seed: 1 });
});
