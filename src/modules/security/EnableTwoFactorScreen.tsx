import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { describeError, toApiError, type RequestError } from "@/api/errors";
import type { TwoFactorSetup } from "@/api/generated";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useHaptics } from "@/hooks/useHaptics";
import { useAppDispatch } from "@/store/hooks";
import { enableTwoFactor, setUpTwoFactor } from "@/store/security.thunks";

import { AuthenticatorStep } from "./AuthenticatorStep";
import { PasswordStep } from "./PasswordStep";
import { RecoveryCodesStep } from "./RecoveryCodesStep";
import { SecurityLayout } from "./SecurityLayout";
import { useReturnToSecurity } from "./useReturnToSecurity";

/** Each step replaces the last, so the secret and the codes exist only while they are shown. */
type Step =
  | { name: "password" }
  | { name: "authenticator"; setup: TwoFactorSetup }
  | { name: "recoveryCodes"; recoveryCodes: string[] };

export function EnableTwoFactorScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const returnToSecurity = useReturnToSecurity();
  const [step, setStep] = useState<Step>({ name: "password" });
  const [isEnabling, setIsEnabling] = useState(false);
  const { discardSheet, allowRemoval } = useDiscardGuard({
    // The codes are in the reply to the running request, so leaving during it would lose them too.
    hasChanges: isEnabling || step.name === "recoveryCodes",
    title: "Leave without your recovery codes?",
    message: "They can’t be shown again. Without them, losing your phone locks you out.",
    confirmLabel: "Leave",
    cancelLabel: "Stay",
  });

  /** Returns the message to show beside the field, unless the error ends the set-up. */
  function handleError(error: RequestError | undefined): string | undefined {
    playHaptic("error");
    if (toApiError(error).code !== "two_factor_already_enabled") return describeError(error);
    allowRemoval();
    returnToSecurity(`${describeError(error)} For new recovery codes, turn it off and on again.`);
  }

  async function submitPassword(password: string) {
    const { data, error } = await dispatch(setUpTwoFactor(password));
    if (!data) return handleError(error);
    setStep({ name: "authenticator", setup: data });
  }

  async function submitCode(code: string) {
    setIsEnabling(true);
    const { data, error } = await dispatch(enableTwoFactor(code));
    setIsEnabling(false);
    if (!data) return handleError(error);
    playHaptic("success");
    setStep({ name: "recoveryCodes", recoveryCodes: data.recoveryCodes });
  }

  function finishSetup() {
    allowRemoval();
    navigation.goBack();
  }

  return (
    // The key starts each step at the top of its scroll view.
    <SecurityLayout key={step.name} title="Two-step verification">
      {step.name === "password" && <PasswordStep onSubmit={submitPassword} />}
      {step.name === "authenticator" && (
        <AuthenticatorStep setup={step.setup} onSubmit={submitCode} />
      )}
      {step.name === "recoveryCodes" && (
        <RecoveryCodesStep recoveryCodes={step.recoveryCodes} onDone={finishSetup} />
      )}
      {discardSheet}
    </SecurityLayout>
  );
}
