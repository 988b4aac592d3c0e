import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import { useWindowDimensions, View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors } from "@/styles/theme";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import type { BoardSelection } from "./boardSelection";
import { useStyles } from "./BoardTitle.styles";

type BoardTitleProps = BoardSelection & { onPress: () => void };

/** Below this window width the names are set smaller, so that both usually fit. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

export function BoardTitle({ project, board, onPress }: BoardTitleProps) {
  const styles = useStyles();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const nameProps = {
    variant: width < MIN_WIDTH_FOR_LARGE_TITLE ? "headerTitle" : "sheetTitle",
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  const path = board ? `${project.name}, ${board.name}` : project.name;

  return (
    <Touchable aria-label={`Switch board: ${path}`} onPress={onPress} style={styles.title}>
      {board && (
        <>
          <Text {...nameProps} color="onHeaderMuted" style={styles.parentName}>
            {project.name}
          </Text>
          <View>
            <ChevronRight size={16} color={colors.onHeaderMuted} />
          </View>
        </>
      )}
      <Text {...nameProps} color="onHeader" style={board ? styles.boardName : styles.onlyName}>
        {(board ?? project).name}
      </Text>
      <View>
        <ChevronsUpDown size={16} color={colors.onHeaderMuted} />
      </View>
    </Touchable>
  );
}
