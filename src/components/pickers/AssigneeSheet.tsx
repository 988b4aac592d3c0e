import type { UserSummary } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { OptionSheet, type Option } from "@/components/OptionSheet";

import type { PickerProps } from "./types";

type AssigneeSheetProps = PickerProps<UserSummary["id"] | null> & {
  members: readonly UserSummary[];
  currentUserId: string | undefined;
};

export function AssigneeSheet({ members, currentUserId, value, ...props }: AssigneeSheetProps) {
  const currentUser = members.find((member) => member.id === currentUserId);
  const options = [
    ...(currentUser
      ? [{ ...toOption(currentUser), label: "Me", description: currentUser.displayName }]
      : []),
    { value: null, label: "Unassigned", leading: <Avatar user={null} /> },
    ...members.filter((member) => member !== currentUser).map(toOption),
  ];
  return (
    <OptionSheet title="Assignee" options={options} selectedValue={value} isSearchable {...props} />
  );
}

function toOption(member: UserSummary): Option<string | null> {
  return {
    value: member.id,
    label: member.displayName,
    keywords: `@${member.username}`,
    leading: <Avatar user={member} />,
  };
}
