import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { CODE_LENGTH, CodeInput } from "@/components/CodeInput";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useHardwareBack } from "@/hooks/useHardwareBack";

import { useStyles } from "./CodeStep.styles";

type CodeStepProps = {
  /** Resolves to the error message if the code is refused. */
  onSubmit: (code: string) => Promise<string | undefined>;
  onBack: () => void;
};

export function CodeStep({ onSubmit, onBack }: CodeStepProps) {
  const styles = useStyles();
  const [isRecovery, setIsRecovery] = useState(false);
  const [code, setCode] = useState("");
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isComplete = isRecovery ? code.trim() !== "" : code.length === CODE_LENGTH;
  useHardwareBack(onBack);

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setError(undefined);
  }

  function switchCodeKind() {
    setIsRecovery(!isRecovery);
    changeCode("");
  }

  async function submitCode(submittedCode: string) {
    if (isSubmitting) return;
    setIsSubmitting(true);
    setError(await onSubmit(submittedCode));
    setIsSubmitting(false);
  }

  return (
    <>
      <View style={styles.titleRow}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        <Text role="heading" variant="sheetTitle" style={styles.title}>
          Two-step verification
        </Text>
      </View>
      <Text color="textSecondary">
        {isRecovery
          ? "Enter one of the recovery codes you saved. Each works once."
          : "Enter the 6-digit code from your authenticator app."}
      </Text>
      {isRecovery ? (
        <TextField
          label="Recovery code"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          value={code}
          error={error}
          onChangeText={changeCode}
          onSubmitEditing={() => isComplete && submitCode(code)}
        />
      ) : (
        <CodeInput
          autoFocus
          value={code}
          error={error}
          onChange={changeCode}
          onComplete={submitCode}
        />
      )}
      <Button
        label="Verify"
        isDisabled={!isComplete}
        isLoading={isSubmitting}
        onPress={() => submitCode(code)}
      />
      <Button
        variant="text"
        label={isRecovery ? "Use the authenticator app" : "Use a recovery code"}
        onPress={switchCodeKind}
      />
    </>
  );
}
