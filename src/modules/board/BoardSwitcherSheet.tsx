import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState } from "react";

import type { Board, Project } from "@/api/generated";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useHaptics } from "@/hooks/useHaptics";
import { useAppDispatch } from "@/store/hooks";
import { settingsChanged } from "@/store/settings.slice";
import { toggleValue } from "@/utils/arrays";
import { foldText } from "@/utils/search";

import type { BoardSelection } from "./boardSelection";
import { useStyles } from "./BoardSwitcherSheet.styles";
import { ProjectBoards } from "./ProjectBoards";

const MAX_PROJECTS_WITHOUT_SEARCH = 8;

type BoardSwitcherSheetProps = {
  projects: Project[];
  selection: BoardSelection;
  onClose: () => void;
};

function filterProjects(projects: Project[], term: string) {
  const foldedTerm = foldText(term);
  return projects.filter(({ key, name, boards }) =>
    [key, name, ...boards.map((board) => board.name)].some((text) =>
      foldText(text).includes(foldedTerm),
    ),
  );
}

export function BoardSwitcherSheet({ projects, selection, onClose }: BoardSwitcherSheetProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const [expandedIds, setExpandedIds] = useState([selection.project.id]);
  const [search, setSearch] = useState("");
  const term = search.trim();

  function changeSearch(text: string) {
    setSearch(text);
    // A search also matches board names, which only an expanded project shows.
    setExpandedIds(text.trim() ? projects.map(({ id }) => id) : [selection.project.id]);
  }

  function selectBoard(project: Project, board: Board | undefined) {
    playHaptic("selection");
    dispatch(settingsChanged({ lastProjectId: project.id, lastBoardId: board?.id ?? null }));
    onClose();
  }

  return (
    <Sheet
      title="Switch board"
      header={
        projects.length > MAX_PROJECTS_WITHOUT_SEARCH && (
          <SearchField value={search} onChangeText={changeSearch} placeholder="Search" />
        )
      }
      onClose={onClose}
      renderList={(listProps) => (
        <BottomSheetFlatList
          {...listProps}
          data={filterProjects(projects, term)}
          keyExtractor={(project: Project) => project.id}
          renderItem={({ item: project }: { item: Project }) => (
            <ProjectBoards
              project={project}
              selection={selection}
              isExpanded={expandedIds.includes(project.id)}
              onToggle={() => setExpandedIds(toggleValue(expandedIds, project.id))}
              onSelect={(board) => selectBoard(project, board)}
            />
          )}
          ListEmptyComponent={
            <Text color="textSecondary" style={styles.empty}>
              No project or board matches “{term}”.
            </Text>
          }
        />
      )}
    />
  );
}
