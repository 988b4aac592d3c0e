import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import { View } from "react-native";

import { LIMITS } from "@/api/limits.generated";
import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SearchField } from "@/components/SearchField";
import { FilterButton } from "@/modules/issue-filter/FilterButton";
import type { IssueFilter } from "@/utils/issueFilter";

import { useStyles } from "./MyIssuesHeader.styles";

type MyIssuesHeaderProps = {
  summary: string | undefined;
  searchText: string;
  filter: IssueFilter;
  onSearchChange: (text: string) => void;
  onSortPress: () => void;
  onFilterPress: () => void;
};

export function MyIssuesHeader({
  summary,
  searchText,
  filter,
  onSearchChange,
  onSortPress,
  onFilterPress,
}: MyIssuesHeaderProps) {
  const styles = useStyles();
  return (
    <ScreenHeader title="My Issues" trailing={summary}>
      <View style={styles.controls}>
        <SearchField
          variant="header"
          placeholder="Search title or key"
          maxLength={LIMITS.searchLength}
          value={searchText}
          onChangeText={onSearchChange}
          style={styles.search}
        />
        <IconButton icon={ArrowDownUp} label="Sort" variant="header" onPress={onSortPress} />
        <FilterButton filter={filter} onPress={onFilterPress} />
      </View>
    </ScreenHeader>
  );
}
