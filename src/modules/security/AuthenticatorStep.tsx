import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import type { TwoFactorSetup } from "@/api/generated";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TwoFactorCodeForm } from "@/components/TwoFactorCodeForm";
import { lightColors } from "@/styles/colors";
import { copyText } from "@/utils/clipboard";
import { openUrl } from "@/utils/openUrl";

import { useStyles } from "./AuthenticatorStep.styles";

const NO_AUTHENTICATOR_MESSAGE =
  "There’s no authenticator app on this phone. Install one, or scan the code.";

type AuthenticatorStepProps = {
  setup: TwoFactorSetup;
  /** Resolves to the error message if the code is refused. */
  onSubmit: (code: string) => Promise<string | undefined>;
};

/** Groups of four characters, four groups a line. */
function formatSecret(secret: string): string {
  return secret.replace(/.{16}(?=.)/g, "$&\n").replace(/.{4}(?=.)/g, "$& ");
}

export function AuthenticatorStep({ setup, onSubmit }: AuthenticatorStepProps) {
  const styles = useStyles();

  return (
    <>
      <Text role="heading" variant="bodyStrong">
        1. Add Tessera to your authenticator app
      </Text>
      <View
        accessible
        role="img"
        aria-label="QR code for your authenticator app"
        style={styles.qrCode}
      >
        <QRCode
          value={setup.otpauthUri}
          size={164}
          color={lightColors.text}
          backgroundColor={lightColors.surface}
        />
      </View>
      <Button
        variant="soft"
        icon={ExternalLink}
        label="Open authenticator app"
        onPress={() => openUrl(setup.otpauthUri, NO_AUTHENTICATOR_MESSAGE)}
      />
      <View style={styles.secretField}>
        <Text variant="metadataStrong" color="textSecondary">
          Or enter this key
        </Text>
        <View style={styles.secretFrame}>
          <Text variant="option" selectable style={styles.secret}>
            {formatSecret(setup.secret)}
          </Text>
          <IconButton
            icon={Copy}
            label="Copy key"
            color="primary"
            onPress={() => copyText(setup.secret, "Key")}
          />
        </View>
      </View>
      <Text role="heading" variant="bodyStrong" style={styles.secondHeading}>
        2. Enter the code it shows
      </Text>
      <TwoFactorCodeForm submitLabel="Turn on" onSubmit={onSubmit} />
    </>
  );
}
