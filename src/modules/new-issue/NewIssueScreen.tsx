import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import FolderX from "lucide-react-native/icons/folder-x";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IssueTitleInput } from "@/components/IssueTitleInput";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import type { RootStackParamList } from "@/navigation/types";
import { selectCatalog, selectProjectsQuery } from "@/store/catalog.selectors";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { isValidTitle } from "@/utils/issueTitle";

import { NewIssueBanner } from "./NewIssueBanner";
import { NewIssueFieldList } from "./NewIssueFieldList";
import { resolveFields, toNewIssue } from "./newIssueFields";
import { useStyles } from "./NewIssueScreen.styles";
import { useNewIssueDraft } from "./useNewIssueDraft";
import { useSubmitIssue } from "./useSubmitIssue";

type NewIssueScreenProps = NativeStackScreenProps<RootStackParamList, "NewIssue">;

export function NewIssueScreen({ navigation, route: { params = {} } }: NewIssueScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const catalog = useAppSelector(selectCatalog);
  const projectsQuery = useAppSelector(selectProjectsQuery);
  const isOffline = useAppSelector(selectIsOffline);
  const { draft, updateDraft, clearStoredDraft } = useNewIssueDraft(params);
  const { discardSheet, allowRemoval } = useDiscardGuard({
    hasChanges: draft.title.trim() !== "",
    title: "Discard this issue?",
    onDiscard: clearStoredDraft,
  });
  const { submitIssue, isSubmitting, error } = useSubmitIssue((issue) => {
    clearStoredDraft();
    allowRemoval();
    // The user may have closed the form while the request was running.
    if (navigation.isFocused()) navigation.replace("IssueDetail", { issueId: issue.id });
  });

  const { parentId } = params;
  const fields = resolveFields(draft, catalog, parentId !== undefined);
  const newIssue = fields && toNewIssue(draft, fields, parentId);

  function renderContent() {
    if (!projectsQuery.data) {
      const { error: projectsError, isLoading } = projectsQuery;
      return (
        <QueryPlaceholder subject="your projects" error={projectsError} isFetching={isLoading} />
      );
    }
    if (!fields) {
      return (
        <EmptyState
          icon={FolderX}
          title="No projects yet"
          message="Issues belong to a project. Ask your administrator to add you to one."
        />
      );
    }
    return (
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.form, { paddingBottom: insets.bottom + 16 }]}
      >
        <NewIssueBanner fields={fields} error={error} />
        <IssueTitleInput
          value={draft.title}
          readOnly={isSubmitting}
          onChangeText={(title) => updateDraft({ title })}
          containerStyle={styles.title}
        />
        <NewIssueFieldList
          fields={fields}
          parentId={parentId}
          isDisabled={isSubmitting}
          onChange={updateDraft}
        />
      </KeyboardAwareScrollView>
    );
  }

  return (
    <Screen>
      <StackHeader
        title="New issue"
        onCancel={navigation.goBack}
        trailing={
          fields && (
            <Button
              label="Create"
              size="small"
              isDisabled={!newIssue || !isValidTitle(draft.title) || isOffline}
              isLoading={isSubmitting}
              onPress={() => newIssue && submitIssue(newIssue)}
            />
          )
        }
      />
      {renderContent()}
      {discardSheet}
    </Screen>
  );
}
