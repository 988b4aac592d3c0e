import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { Issue } from "@/api/generated";
import { Pill } from "@/components/Pill";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import { RichText } from "@/modules/rich-text/RichText";
import { selectIsOffline } from "@/store/connection.slice";
import { selectDescriptionDraft } from "@/store/descriptionDrafts.slice";
import { useAppSelector } from "@/store/hooks";

import { useStyles } from "./DescriptionSection.styles";

type DescriptionSectionProps = { issue: Issue };

export function DescriptionSection({ issue }: DescriptionSectionProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const hasDraft = useAppSelector((state) => selectDescriptionDraft(state, issue.id) !== undefined);
  const actionLabel = issue.descriptionHtml || hasDraft ? "Edit" : "Add";

  return (
    <View>
      <SectionHeader
        title="Description"
        badge={hasDraft && <Pill label="Unsaved draft" tone="warning" />}
        action={{
          label: actionLabel,
          accessibilityLabel: `${actionLabel} description`,
          isDisabled: isOffline,
          onPress: () => navigation.navigate("DescriptionEditor", { issueId: issue.id }),
        }}
        style={styles.header}
      />
      <View style={styles.content}>
        {issue.descriptionHtml ? (
          <RichText html={issue.descriptionHtml} attachments={issue.attachments} />
        ) : (
          <Text color="textSecondary">No description</Text>
        )}
      </View>
    </View>
  );
}
