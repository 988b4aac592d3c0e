import ListFilter from "lucide-react-native/icons/list-filter";

import { IconButton } from "@/components/IconButton";
import { countFilterValues, type IssueFilter } from "@/utils/issueFilter";

type FilterButtonProps = { filter: IssueFilter; onPress: () => void };

export function FilterButton({ filter, onPress }: FilterButtonProps) {
  const valueCount = countFilterValues(filter);
  return (
    <IconButton
      icon={ListFilter}
      label="Filter"
      variant="header"
      isActive={valueCount > 0}
      badgeCount={valueCount}
      onPress={onPress}
    />
  );
}
