import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import { useFindIssueIdQuery } from "@/api/issues.api";
import type { RootStackParamList } from "@/navigation/types";
import { useAppSelector } from "@/store/hooks";
import { selectMyIssues } from "@/store/issues/issues.selectors";

import { IssueDetail } from "./IssueDetail";
import { IssuePlaceholder } from "./IssuePlaceholder";

type IssueByKeyScreenProps = NativeStackScreenProps<RootStackParamList, "IssueByKey">;

/** Issue Detail for a link, which names the issue by its key. */
export function IssueByKeyScreen({ route }: IssueByKeyScreenProps) {
  const { issueKey } = route.params;
  const { currentData: foundIssueId, error, isFetching } = useFindIssueIdQuery(issueKey);
  // The user's own issues resolve at once, and also offline.
  const ownIssueId = useAppSelector(
    (state) => selectMyIssues(state)?.find((issue) => issue.key === issueKey)?.id,
  );
  const issueId = foundIssueId ?? ownIssueId;

  if (issueId) return <IssueDetail key={issueId} issueId={issueId} />;
  return (
    <IssuePlaceholder
      issueKey={issueKey}
      isGone={foundIssueId === null && !isFetching}
      error={error}
      isFetching={isFetching}
    />
  );
}
