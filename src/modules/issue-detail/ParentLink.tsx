import CornerLeftUp from "lucide-react-native/icons/corner-left-up";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useIssue } from "@/hooks/useIssue";
import { getHitSlop } from "@/styles/metrics";
import { useColors } from "@/styles/theme";

import { PARENT_LINK_HEIGHT, useStyles } from "./ParentLink.styles";
import { useOpenIssue } from "./useOpenIssue";

type ParentLinkProps = { parentId: string };

export function ParentLink({ parentId }: ParentLinkProps) {
  const styles = useStyles();
  const colors = useColors();
  const openIssue = useOpenIssue();
  const { summary: parent } = useIssue(parentId);

  return (
    <Touchable
      aria-label={parent ? `Parent: ${parent.key}, ${parent.title}` : "Parent issue"}
      hitSlop={getHitSlop(PARENT_LINK_HEIGHT)}
      onPress={() => openIssue(parentId)}
      style={styles.link}
    >
      <CornerLeftUp size={15} color={colors.primary} />
      <Text variant="metadata" color="textSecondary" numberOfLines={1} style={styles.title}>
        <Text variant="metadataStrong" color="primary">
          {parent?.key ?? "Parent issue"}
        </Text>
        {parent && ` · ${parent.title}`}
      </Text>
    </Touchable>
  );
}
