import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { View } from "react-native";

import type { Board, Project } from "@/api/generated";
import { ProjectBadge } from "@/components/ProjectBadge";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors } from "@/styles/theme";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";
import { formatCount } from "@/utils/plural";

import type { BoardSelection } from "./boardSelection";
import { useStyles } from "./ProjectBoards.styles";

type ProjectBoardsProps = {
  project: Project;
  selection: BoardSelection;
  isExpanded: boolean;
  onToggle: () => void;
  onSelect: (board: Board | undefined) => void;
};

/** A project in the switcher. Its name opens its first board, and its board count lists them all. */
export function ProjectBoards({
  project,
  selection,
  isExpanded,
  onToggle,
  onSelect,
}: ProjectBoardsProps) {
  const styles = useStyles();
  const colors = useColors();
  const { boards } = project;
  const isCurrentProject = project.id === selection.project.id;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function renderBoard(board: Board) {
    const isSelected = board.id === selection.board?.id;
    return (
      <Touchable
        key={board.id}
        role="radio"
        aria-checked={isSelected}
        feedback="highlight"
        onPress={() => onSelect(board)}
        style={[styles.board, isSelected && styles.selectedBoard]}
      >
        <Text
          variant={isSelected ? "optionStrong" : "option"}
          color={isSelected ? "primary" : "text"}
          numberOfLines={2}
          style={styles.name}
        >
          {board.name}
        </Text>
        {isSelected && <Check size={20} color={colors.primary} />}
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.projectRow}>
        <Touchable
          aria-label={project.name}
          aria-selected={isCurrentProject}
          onPress={() => onSelect(boards[0])}
          style={styles.project}
        >
          <ProjectBadge project={project} />
          <Text
            variant={isCurrentProject ? "optionStrong" : "optionMedium"}
            numberOfLines={2}
            style={styles.name}
          >
            {project.name}
          </Text>
          {boards.length === 0 && (
            <Text
              variant="metadataMedium"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              No boards
            </Text>
          )}
        </Touchable>
        {boards.length > 0 && (
          <Touchable
            aria-label={`${formatCount(boards.length, "board")} in ${project.name}`}
            aria-expanded={isExpanded}
            onPress={onToggle}
            style={styles.toggle}
          >
            <Text
              variant="metadataMedium"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatCount(boards.length, "board")}
            </Text>
            <Chevron size={16} color={colors.textSecondary} />
          </Touchable>
        )}
      </View>
      {isExpanded && boards.map(renderBoard)}
    </View>
  );
}
