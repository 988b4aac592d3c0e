import { View } from "react-native";

import { useGetServerInfoQuery } from "@/api/auth.api";
import { ActionLink } from "@/components/ActionLink";
import { Text } from "@/components/Text";
import { composeEmail } from "@/utils/openUrl";

import { useStyles } from "./NoAccountNote.styles";

export function NoAccountNote() {
  const styles = useStyles();
  const email = useGetServerInfoQuery().data?.adminContactEmail;

  return (
    <View style={styles.note}>
      <Text variant="metadataStrong">No account?</Text>
      <Text variant="metadata" color="textSecondary" style={styles.text}>
        Contact your organisation’s system administrator{email ? " at" : "."}
      </Text>
      {email ? (
        <ActionLink label={email} variant="metadataStrong" onPress={() => composeEmail(email)} />
      ) : null}
    </View>
  );
}
