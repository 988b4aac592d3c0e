import Tag from "lucide-react-native/icons/tag";

import type { Label } from "@/api/generated";
import { Chip } from "@/components/Chip";
import { ColorDot } from "@/components/ColorDot";
import { Text } from "@/components/Text";
import { useColors } from "@/styles/theme";

import { useStyles } from "./LabelsChip.styles";

type LabelsChipProps = { labels: Label[]; isDisabled: boolean; onPress: () => void };

/** Names the first two labels and counts the others. */
export function LabelsChip({ labels, ...pressProps }: LabelsChipProps) {
  const styles = useStyles();
  const colors = useColors();
  const [firstLabel, secondLabel, ...otherLabels] = labels;

  if (!firstLabel) {
    return (
      <Chip
        label="Labels"
        accessibilityLabel="Labels: None"
        isPlaceholder
        leading={<Tag size={15} color={colors.textSecondary} />}
        {...pressProps}
      />
    );
  }
  return (
    <Chip
      label={firstLabel.name}
      accessibilityLabel={`Labels: ${labels.map((label) => label.name).join(", ")}`}
      leading={<ColorDot color={firstLabel.color} />}
      trailing={
        secondLabel && (
          <>
            <ColorDot color={secondLabel.color} />
            <Text
              variant="chip"
              color={pressProps.isDisabled ? "textSecondary" : "text"}
              numberOfLines={1}
              style={styles.name}
            >
              {secondLabel.name}
            </Text>
            {otherLabels.length > 0 && (
              <Text variant="chip" color="textSecondary">
                +{otherLabels.length}
              </Text>
            )}
          </>
        )
      }
      {...pressProps}
    />
  );
}
