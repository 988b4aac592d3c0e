import ChevronRight from "lucide-react-native/icons/chevron-right";
import Search from "lucide-react-native/icons/search";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors } from "@/styles/theme";

import { useStyles } from "./SearchAllButton.styles";

type SearchAllButtonProps = { searchTerm: string; onPress: () => void };

export function SearchAllButton({ searchTerm, onPress }: SearchAllButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.button}>
      <Search size={18} color={colors.primary} />
      <Text variant="bodyStrong" color="primary" numberOfLines={2} style={styles.label}>
        Search all issues for “{searchTerm}”
      </Text>
      <ChevronRight size={18} color={colors.primary} />
    </Touchable>
  );
}
