import type { Priority } from "@/api/generated";
import { OptionSheet } from "@/components/OptionSheet";
import { PriorityIcon } from "@/components/PriorityIcon";
import { PRIORITIES, PRIORITY_LABELS } from "@/utils/priorities";

import type { PickerProps } from "./types";

const OPTIONS = PRIORITIES.map((priority) => ({
  value: priority,
  label: PRIORITY_LABELS[priority],
  leading: <PriorityIcon priority={priority} size={22} />,
}));

export function PrioritySheet({ value, ...props }: PickerProps<Priority>) {
  return (
    <OptionSheet title="Priority" options={OPTIONS} selectedValue={value ?? undefined} {...props} />
  );
}
