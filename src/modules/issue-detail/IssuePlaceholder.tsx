import { useNavigation } from "@react-navigation/native";
import FileQuestionMark from "lucide-react-native/icons/file-question-mark";

import type { RequestError } from "@/api/errors";
import { EmptyState } from "@/components/EmptyState";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";

import { IssueSkeleton } from "./IssueSkeleton";

type IssuePlaceholderProps = {
  issueKey: string | undefined;
  isGone: boolean;
  error: RequestError | undefined;
  isFetching: boolean;
};

/** The whole screen when there is no issue to show: loading, offline, failed or gone. */
export function IssuePlaceholder({ issueKey, isGone, error, isFetching }: IssuePlaceholderProps) {
  const navigation = useNavigation();

  return (
    <Screen background="surface">
      <StackHeader title={issueKey} onBack={navigation.goBack} />
      {isGone ? (
        <EmptyState
          icon={FileQuestionMark}
          title={`${issueKey ?? "This issue"} isn’t available`}
          message="It doesn’t exist, or you don’t have access to its project. Your administrator can add you."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      ) : (
        <QueryPlaceholder
          subject="this issue"
          offlineMessage="This issue isn’t on your phone yet. Connect to the internet to open it."
          error={error}
          isFetching={isFetching}
          skeleton={<IssueSkeleton hasOverview />}
        />
      )}
    </Screen>
  );
}
