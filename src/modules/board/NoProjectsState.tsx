import FolderOpen from "lucide-react-native/icons/folder-open";

import { useGetServerInfoQuery } from "@/api/auth.api";
import { RefreshableEmptyState } from "@/components/RefreshableEmptyState";
import { composeEmail } from "@/utils/openUrl";

export function NoProjectsState() {
  const email = useGetServerInfoQuery().data?.adminContactEmail;
  return (
    <RefreshableEmptyState
      icon={FolderOpen}
      title="You aren’t in a project yet"
      message={`Ask your organisation’s administrator${email ? ` at ${email}` : ""} to add you to one.`}
      action={email ? { label: "Send an email", onPress: () => composeEmail(email) } : undefined}
    />
  );
}
