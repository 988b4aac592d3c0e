import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Play from "lucide-react-native/icons/play";
import { memo } from "react";

import type { IssueSummary, StatusCategory } from "@/api/generated";
import { CardSegment } from "@/components/CardSegment";
import { IssueRow } from "@/components/IssueRow";
import { SwipeActions } from "@/components/SwipeActions";
import { useHaptics } from "@/hooks/useHaptics";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { useEditIssue } from "@/modules/issue-edit/useEditIssue";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";

import type { TriageTarget } from "./TriageSheet";

const START = { label: "Start", icon: Play, tone: "info", targetCategory: "in_progress" } as const;
const FINISH = { label: "Done", icon: Check, tone: "success", targetCategory: "done" } as const;

const MOVES_BY_CATEGORY: Record<StatusCategory, (typeof START | typeof FINISH)[]> = {
  todo: [START, FINISH],
  in_progress: [FINISH],
  done: [],
};

type TriageRowProps = {
  issue: IssueSummary;
  isFirst: boolean;
  isLast: boolean;
  search: string;
  isAssigneeShown: boolean;
  onTriage: (target: TriageTarget) => void;
};

/** An issue's row with the gestures that edit it without leaving the list. */
export const TriageRow = memo(function TriageRow({
  issue,
  isFirst,
  isLast,
  search,
  isAssigneeShown,
  onTriage,
}: TriageRowProps) {
  const navigation = useNavigation();
  const catalog = useAppSelector(selectCatalog);
  const editIssue = useEditIssue();
  const playHaptic = useHaptics();
  const runIfOnline = useOnlineGuard();

  const statusCategory = catalog.columnsById.get(issue.columnId)?.statusCategory;
  const columns = catalog.boardsById.get(issue.boardId)?.columns ?? [];
  const moves = statusCategory ? MOVES_BY_CATEGORY[statusCategory] : [];
  const swipeActions = moves.flatMap(({ targetCategory, ...move }) => {
    const column = columns.find((candidate) => candidate.statusCategory === targetCategory);
    return column ? { ...move, onPress: () => moveIssue(column.id) } : [];
  });

  function moveIssue(columnId: string) {
    playHaptic("success");
    editIssue(issue, { columnId }, { isUndoOffered: true });
  }

  function openActions() {
    playHaptic("selection");
    onTriage({ issue });
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeActions actions={swipeActions} recycleKey={issue.id}>
        <IssueRow
          issue={issue}
          search={search}
          isAssigneeShown={isAssigneeShown}
          screenReaderActions={[...swipeActions, { label: "More actions", onPress: openActions }]}
          onPress={() => navigation.navigate("IssueDetail", { issueId: issue.id })}
          onLongPress={openActions}
          onStatusPress={() => runIfOnline(() => onTriage({ issue, field: "status" }))}
        />
      </SwipeActions>
    </CardSegment>
  );
});
