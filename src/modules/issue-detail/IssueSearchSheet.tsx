import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useMemo, useState } from "react";

import { describeError } from "@/api/errors";
import type { IssueSummary } from "@/api/generated";
import type { IssueListQuery } from "@/api/issues.api";
import { LIMITS } from "@/api/limits.generated";
import { Button } from "@/components/Button";
import { ListFooterSpinner } from "@/components/ListFooterSpinner";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { SheetRow } from "@/components/SheetRow";
import { Text } from "@/components/Text";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useHaptics } from "@/hooks/useHaptics";
import { useIssuePages } from "@/hooks/useIssuePages";
import { parseIssueKey } from "@/utils/search";

import { useStyles } from "./IssueSearchSheet.styles";
import { IssueStatusIcon } from "./IssueStatusIcon";

const SEARCH_DELAY_MS = 200;

type IssueSearchSheetProps = {
  title: string;
  /** Its recently updated issues are listed until the user types. */
  suggestedBoardId: string;
  canSelect: (issue: IssueSummary) => boolean;
  onSelect: (issue: IssueSummary) => void;
  onClose: () => void;
};

/** Picks an issue of any of the user's projects, by title or key. */
export function IssueSearchSheet({
  title,
  suggestedBoardId,
  canSelect,
  onSelect,
  onClose,
}: IssueSearchSheetProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const [text, setText] = useState("");
  const [titleOnlySearch, setTitleOnlySearch] = useState<string | null>(null);
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const searchMode = search === titleOnlySearch ? "title" : "auto";
  const query = useMemo<IssueListQuery>(
    () => ({
      sort: "updated",
      ...(search ? { search, searchMode } : { boardId: suggestedBoardId }),
    }),
    [search, searchMode, suggestedBoardId],
  );
  const { issues, error, isFetching, hasNextPage, fetchNextPage, refetch } = useIssuePages(query);
  const options = issues?.filter(canSelect) ?? [];

  function selectIssue(issue: IssueSummary) {
    playHaptic("selection");
    onSelect(issue);
    onClose();
  }

  function renderMessage(message: string) {
    return (
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    );
  }

  function renderFooter() {
    if (isFetching) return <ListFooterSpinner />;
    if (error) {
      return (
        <>
          {renderMessage(describeError(error))}
          <Button variant="soft" label="Try again" onPress={refetch} />
        </>
      );
    }
    if (hasNextPage) return <Button variant="text" label="Show more" onPress={fetchNextPage} />;
    if (options.length > 0) return null;
    if (!search) return renderMessage("Type a title or a key to find an issue.");
    if (issues?.length)
      return renderMessage(`Nothing that matches “${search}” can be chosen here.`);
    return (
      <>
        {renderMessage(`No issue matches “${search}”.`)}
        {searchMode === "auto" && parseIssueKey(search) && (
          <Button
            variant="soft"
            label="Search titles instead"
            onPress={() => setTitleOnlySearch(search)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title={title}
      header={
        <SearchField
          placeholder="Search title or key"
          maxLength={LIMITS.searchLength}
          value={text}
          onChangeText={setText}
        />
      }
      renderList={(listProps) => (
        <BottomSheetFlatList
          {...listProps}
          data={options}
          keyExtractor={(issue: IssueSummary) => issue.id}
          renderItem={({ item }: { item: IssueSummary }) => (
            <SheetRow
              label={item.title}
              description={item.key}
              leading={<IssueStatusIcon issue={item} size={20} />}
              onPress={() => selectIssue(item)}
            />
          )}
          ListFooterComponent={renderFooter()}
        />
      )}
      onClose={onClose}
    />
  );
}
