import type { IssueType } from "@/api/generated";
import { IssueTypeIcon } from "@/components/IssueTypeIcon";
import { OptionSheet } from "@/components/OptionSheet";

import type { PickerProps } from "./types";

type TypeSheetProps = PickerProps<IssueType["id"]> & { issueTypes: readonly IssueType[] };

export function TypeSheet({ issueTypes, value, ...props }: TypeSheetProps) {
  const options = issueTypes.map((issueType) => ({
    value: issueType.id,
    label: issueType.name,
    leading: <IssueTypeIcon icon={issueType.icon} size={20} />,
  }));
  return (
    <OptionSheet title="Type" options={options} selectedValue={value ?? undefined} {...props} />
  );
}
