import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { ScrollView } from "react-native";

import { ConnectionBanner } from "@/components/ConnectionBanner";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";
import { useIssue } from "@/hooks/useIssue";
import type { RootStackParamList } from "@/navigation/types";

type IssueDetailScreenProps = NativeStackScreenProps<RootStackParamList, "IssueDetail">;

export function IssueDetailScreen({ navigation, route }: IssueDetailScreenProps) {
  const { summary, error, isFetching } = useIssue(route.params.issueId);

  return (
    <Screen background="surface">
      <StackHeader title={summary?.key} onBack={navigation.goBack} />
      <ConnectionBanner />
      {summary ? (
        <ScrollView>
          <Text variant="issueTitle">{summary.title}</Text>
        </ScrollView>
      ) : (
        <QueryPlaceholder subject="this issue" error={error} isFetching={isFetching} />
      )}
    </Screen>
  );
}
