import { useNavigation } from "@react-navigation/native";

import type { Issue } from "@/api/generated";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import { selectPendingEdits } from "@/store/issues/issues.selectors";
import { overlayIssue } from "@/store/issues/overlay";

import { RelatedIssueRow } from "./RelatedIssueRow";
import { RelatedIssueSection } from "./RelatedIssueSection";

type SubIssueSectionProps = { issue: Issue };

export function SubIssueSection({ issue }: SubIssueSectionProps) {
  const navigation = useNavigation();
  const { columnsById } = useAppSelector(selectCatalog);
  const pendingEdits = useAppSelector(selectPendingEdits);
  const subIssues = issue.subIssues
    .map((subIssue) => overlayIssue(subIssue, pendingEdits))
    .filter((subIssue) => subIssue.parentId === issue.id);
  const doneCount = subIssues.filter(
    ({ columnId }) => columnsById.get(columnId)?.statusCategory === "done",
  ).length;

  return (
    <RelatedIssueSection
      title="Sub-issues"
      count={subIssues.length > 0 ? `${doneCount} of ${subIssues.length}` : undefined}
      addLabel="Add sub-issue"
      onAdd={() => navigation.navigate("NewIssue", { parentId: issue.id, boardId: issue.boardId })}
    >
      {subIssues.map((subIssue) => (
        <RelatedIssueRow key={subIssue.id} issue={subIssue} />
      ))}
    </RelatedIssueSection>
  );
}
