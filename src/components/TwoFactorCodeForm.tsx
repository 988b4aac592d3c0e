import { useState } from "react";

import { MONOSPACE_FONT } from "@/styles/typography";

import { Button } from "./Button";
import { CODE_LENGTH, CodeInput } from "./CodeInput";
import { Text } from "./Text";
import { TextField } from "./TextField";

type TwoFactorCodeFormProps = {
  submitLabel: string;
  /** Resolves to the error message if the code is refused. */
  onSubmit: (code: string) => Promise<string | undefined>;
  /** Offers a recovery code in place of the authenticator's, and says which one is expected. */
  hasRecoveryOption?: boolean;
  /** A destructive form is submitted by its button only, and not by the sixth digit. */
  isDestructive?: boolean;
  autoFocus?: boolean;
};

/** A code field and its buttons. The parent sets the gap between them. */
export function TwoFactorCodeForm({
  submitLabel,
  onSubmit,
  hasRecoveryOption,
  isDestructive,
  autoFocus,
}: TwoFactorCodeFormProps) {
  const [isRecovery, setIsRecovery] = useState(false);
  const [code, setCode] = useState("");
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isComplete = isRecovery ? code.trim() !== "" : code.length === CODE_LENGTH;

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
      {hasRecoveryOption && (
        <Text color="textSecondary">
          {isRecovery
            ? "Enter one of the recovery codes you saved. Each works once."
            : "Enter the 6-digit code from your authenticator app."}
        </Text>
      )}
      {isRecovery ? (
        <TextField
          label="Recovery code"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          // Inter would draw the x of "2x9" as a multiplication sign.
          style={{ fontFamily: MONOSPACE_FONT }}
          value={code}
          error={error}
          onChangeText={changeCode}
          onSubmitEditing={() => isComplete && submitCode(code)}
        />
      ) : (
        <CodeInput
          autoFocus={autoFocus}
          value={code}
          error={error}
          onChange={changeCode}
          onComplete={isDestructive ? undefined : submitCode}
        />
      )}
      <Button
        label={submitLabel}
        variant={isDestructive ? "danger" : "primary"}
        isDisabled={!isComplete}
        isLoading={isSubmitting}
        onPress={() => submitCode(code)}
      />
      {hasRecoveryOption && (
        <Button
          variant="text"
          label={isRecovery ? "Use the authenticator app" : "Use a recovery code"}
          onPress={switchCodeKind}
        />
      )}
    </>
  );
}
