import Columns3 from "lucide-react-native/icons/columns-3";

import { RefreshableEmptyState } from "@/components/RefreshableEmptyState";

export function NoColumnsState() {
  return (
    <RefreshableEmptyState
      icon={Columns3}
      title="No columns on this board"
      message="Ask your organisation’s administrator to add some."
    />
  );
}
