import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { View } from "react-native";

import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";
import { StackHeader } from "@/components/StackHeader";
import { useIssue } from "@/hooks/useIssue";
import type { RootStackParamList } from "@/navigation/types";

import { useStyles } from "./DescriptionEditorScreen.styles";
import { DescriptionForm } from "./DescriptionForm";
import { useEditSession } from "./useEditSession";

type DescriptionEditorScreenProps = NativeStackScreenProps<RootStackParamList, "DescriptionEditor">;

export function DescriptionEditorScreen({ navigation, route }: DescriptionEditorScreenProps) {
  const styles = useStyles();
  const { issueId } = route.params;
  const { issue, error, isFetching } = useIssue(issueId);
  const { session, hasDraft, restartSession } = useEditSession(issueId, issue);

  return (
    <Screen background="surface">
      {issue && session ? (
        <DescriptionForm
          issue={issue}
          session={session}
          hasDraft={hasDraft}
          onRestart={restartSession}
        />
      ) : (
        <>
          <StackHeader title="Description" onCancel={navigation.goBack} />
          <QueryPlaceholder
            subject="the description"
            error={issue ? undefined : error}
            isFetching={isFetching}
            skeleton={
              <View style={styles.skeleton}>
                <Skeleton width="100%" height={14} />
                <Skeleton width="90%" height={14} />
                <Skeleton width="55%" height={14} />
              </View>
            }
          />
        </>
      )}
    </Screen>
  );
}
