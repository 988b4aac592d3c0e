import Calendar from "lucide-react-native/icons/calendar";

import { Chip } from "@/components/Chip";
import { useToday } from "@/hooks/useToday";
import { useColors } from "@/styles/theme";
import { tones } from "@/styles/tones";
import { describeDueDate, formatShortDate } from "@/utils/dates";

type DueDateChipProps = {
  dueDate: string | null;
  isDone: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

function describeChip(dueDate: string | null, today: string, isDone: boolean) {
  if (!dueDate) return { label: "Due date", spokenValue: "None", tone: "neutral" as const };
  const { label, tone } = describeDueDate(dueDate, today, isDone);
  if (tone !== "danger") return { label, spokenValue: label, tone };
  // The row says how late the issue is; only this chip gives the date that was missed.
  const shortDate = formatShortDate(dueDate, today);
  return { label: shortDate, spokenValue: `${shortDate}, ${label}`, tone };
}

export function DueDateChip({ dueDate, isDone, ...pressProps }: DueDateChipProps) {
  const colors = useColors();
  const { label, spokenValue, tone } = describeChip(dueDate, useToday(), isDone);

  return (
    <Chip
      label={label}
      accessibilityLabel={`Due date: ${spokenValue}`}
      tone={tone}
      isPlaceholder={!dueDate}
      leading={<Calendar size={15} color={colors[tones[tone].foreground]} />}
      {...pressProps}
    />
  );
}
