import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";

import { useStyles } from "./RelatedIssueSection.styles";

type RelatedIssueSectionProps = {
  title: string;
  count?: string;
  addLabel: string;
  onAdd: () => void;
  children: ReactElement[];
};

export function RelatedIssueSection({
  title,
  count,
  addLabel,
  onAdd,
  children,
}: RelatedIssueSectionProps) {
  const styles = useStyles();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        count={count}
        action={{
          label: "Add",
          accessibilityLabel: addLabel,
          isDisabled: isOffline,
          onPress: onAdd,
        }}
        style={styles.header}
      />
      {children.length > 0 && <Card style={styles.card}>{children}</Card>}
    </View>
  );
}
