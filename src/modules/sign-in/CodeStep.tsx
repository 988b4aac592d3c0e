import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TwoFactorCodeForm } from "@/components/TwoFactorCodeForm";
import { useHardwareBack } from "@/hooks/useHardwareBack";

import { useStyles } from "./CodeStep.styles";

type CodeStepProps = {
  /** Resolves to the error message if the code is refused. */
  onSubmit: (code: string) => Promise<string | undefined>;
  onBack: () => void;
};

export function CodeStep({ onSubmit, onBack }: CodeStepProps) {
  const styles = useStyles();
  useHardwareBack(onBack);

  return (
    <>
      <View style={styles.titleRow}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          Two-step verification
        </Text>
      </View>
      <TwoFactorCodeForm submitLabel="Verify" hasRecoveryOption autoFocus onSubmit={onSubmit} />
    </>
  );
}
