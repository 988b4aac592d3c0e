import Calendar from "lucide-react-native/icons/calendar";
import { View } from "react-native";

import { useToday } from "@/hooks/useToday";
import { useColors } from "@/styles/theme";
import { describeDueDate } from "@/utils/dates";

import { useStyles } from "./DueDateBadge.styles";
import { Pill } from "./Pill";
import { Text } from "./Text";

type DueDateBadgeProps = { dueDate: string | null; isDone?: boolean };

export function DueDateBadge({ dueDate, isDone }: DueDateBadgeProps) {
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  if (!dueDate) return null;

  const { label, tone } = describeDueDate(dueDate, today, isDone);
  if (tone !== "neutral") return <Pill label={label} tone={tone} icon={Calendar} />;
  return (
    <View style={styles.plain}>
      <Calendar size={12} color={colors.textSecondary} />
      <Text variant="pillMedium" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
