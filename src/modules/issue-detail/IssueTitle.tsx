import PencilLine from "lucide-react-native/icons/pencil-line";
import { useState } from "react";

import type { IssueSummary } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { getHitSlop } from "@/styles/metrics";
import { typography } from "@/styles/typography";

import { useStyles } from "./IssueTitle.styles";
import { TitleSheet } from "./TitleSheet";
import { useTitleDraft } from "./useTitleDraft";

type IssueTitleProps = { issue: IssueSummary };

export function IssueTitle({ issue }: IssueTitleProps) {
  const styles = useStyles();
  const isOffline = useAppSelector(selectIsOffline);
  const draft = useTitleDraft(issue);
  const [isEditing, setIsEditing] = useState(false);

  function startEditing() {
    if (!draft.hasChanges) draft.resetDraft();
    setIsEditing(true);
  }

  return (
    <>
      <Touchable
        aria-label={`Title: ${issue.title}`}
        accessibilityHint="Edits the title"
        isDisabled={isOffline}
        hitSlop={getHitSlop(typography.issueTitle.lineHeight)}
        onPress={startEditing}
      >
        <Text variant="issueTitle">{issue.title}</Text>
      </Touchable>
      {draft.hasChanges && !isEditing && (
        <Banner
          variant="card"
          tone="primary"
          icon={PencilLine}
          title="Your new title isn’t saved"
          action={{ label: "Continue", onPress: startEditing }}
          style={styles.draftBanner}
        />
      )}
      {isEditing && <TitleSheet issue={issue} onClose={() => setIsEditing(false)} />}
    </>
  );
}
