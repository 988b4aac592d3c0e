import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { Issue, IssueSummary } from "@/api/generated";
import { IssueTypeIcon } from "@/components/IssueTypeIcon";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { FollowButton } from "./FollowButton";
import { useStyles } from "./IssueDetailHeader.styles";
import { IssueMenu } from "./IssueMenu";

type IssueDetailHeaderProps = { summary: IssueSummary; issue: Issue | undefined };

export function IssueDetailHeader({ summary, issue }: IssueDetailHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const issueType = useAppSelector(selectCatalog).issueTypesById.get(summary.typeId);

  return (
    <StackHeader
      onBack={navigation.goBack}
      title={
        <View style={styles.title}>
          {issueType && <IssueTypeIcon icon={issueType.icon} size={18} />}
          <Text
            role="heading"
            variant="bodyStrong"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.key}
          >
            {summary.key}
          </Text>
        </View>
      }
      trailing={
        <>
          {issue && <FollowButton issue={issue} />}
          <IssueMenu issue={summary} />
        </>
      }
    />
  );
}
