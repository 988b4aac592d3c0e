import type { IssueSort } from "@/api/generated";
import { OptionSheet, type Option } from "@/components/OptionSheet";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { sortChanged } from "@/store/myIssues.slice";

const SORT_OPTIONS: Option<IssueSort>[] = [
  { value: "dueDate", label: "Due date" },
  { value: "priority", label: "Priority" },
  { value: "updated", label: "Last updated" },
  { value: "created", label: "Newest" },
];

type SortSheetProps = { onClose: () => void };

export function SortSheet({ onClose }: SortSheetProps) {
  const dispatch = useAppDispatch();
  const sort = useAppSelector((state) => state.myIssues.sort);
  return (
    <OptionSheet
      title="Sort by"
      subtitle="Done always shows the most recent first."
      options={SORT_OPTIONS}
      selectedValue={sort}
      onSelect={(nextSort) => dispatch(sortChanged(nextSort))}
      onClose={onClose}
    />
  );
}
