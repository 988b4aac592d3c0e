import type { Label } from "@/api/generated";
import { ColorDot } from "@/components/ColorDot";
import { MultiOptionSheet } from "@/components/MultiOptionSheet";

import type { PickerProps } from "./types";

type LabelSheetProps = PickerProps<Label["id"][]> & { labels: readonly Label[] };

/** Calls onSelect at each tap with all selected ids, and stays open. */
export function LabelSheet({ labels, value, onSelect, ...props }: LabelSheetProps) {
  const options = labels.map((label) => ({
    value: label.id,
    label: label.name,
    leading: <ColorDot color={label.color} size={12} />,
  }));
  return (
    <MultiOptionSheet
      title="Labels"
      options={options}
      selectedValues={value ?? []}
      onChange={onSelect}
      emptyMessage="This project has no labels. Your administrator can add them."
      {...props}
    />
  );
}
