import type { IssueSummary } from "@/api/generated";
import { StatusIcon } from "@/components/StatusIcon";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";

type IssueStatusIconProps = { issue: IssueSummary; size: number };

export function IssueStatusIcon({ issue, size }: IssueStatusIconProps) {
  const column = useAppSelector(selectCatalog).columnsById.get(issue.columnId);
  return <StatusIcon statusCategory={column?.statusCategory ?? "todo"} size={size} />;
}
