import type { Column } from "@/api/generated";
import { OptionSheet } from "@/components/OptionSheet";
import { StatusIcon } from "@/components/StatusIcon";

import type { PickerProps } from "./types";

type StatusSheetProps = PickerProps<Column["id"]> & { columns: readonly Column[] };

export function StatusSheet({ columns, value, ...props }: StatusSheetProps) {
  const options = columns.map((column) => ({
    value: column.id,
    label: column.name,
    leading: <StatusIcon statusCategory={column.statusCategory} size={22} />,
  }));
  return (
    <OptionSheet title="Status" options={options} selectedValue={value ?? undefined} {...props} />
  );
}
