import Copy from "lucide-react-native/icons/copy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { copyText } from "@/utils/clipboard";

import { useStyles } from "./RecoveryCodesStep.styles";
import { SecurityIntro } from "./SecurityIntro";

type RecoveryCodesStepProps = { recoveryCodes: string[]; onDone: () => void };

export function RecoveryCodesStep({ recoveryCodes, onDone }: RecoveryCodesStepProps) {
  const styles = useStyles();

  return (
    <>
      <SecurityIntro
        icon={ShieldCheck}
        tone="success"
        title="Save your recovery codes"
        message="Two-step verification is on. If you lose your authenticator app, each of these codes signs you in once."
      />
      <View role="list" aria-label="Recovery codes" style={styles.codes}>
        {recoveryCodes.map((code) => (
          <Text key={code} role="listitem" variant="chip" selectable style={styles.code}>
            {code}
          </Text>
        ))}
      </View>
      <Banner
        variant="card"
        icon={TriangleAlert}
        title="They won’t be shown again"
        message="Keep them somewhere you can reach without this phone, such as a password manager."
      />
      <Button
        variant="soft"
        icon={Copy}
        label="Copy codes"
        onPress={() => copyText(recoveryCodes.join("\n"), "Recovery codes")}
      />
      <Button label="I’ve saved them" onPress={onDone} />
    </>
  );
}
