import ShieldOff from "lucide-react-native/icons/shield-off";

import { describeError, toApiError } from "@/api/errors";
import { FormTextField } from "@/components/FormTextField";
import { TwoFactorCodeForm } from "@/components/TwoFactorCodeForm";
import { useHaptics } from "@/hooks/useHaptics";
import { useAppDispatch } from "@/store/hooks";
import { disableTwoFactor } from "@/store/security.thunks";

import { SecurityIntro } from "./SecurityIntro";
import { SecurityLayout } from "./SecurityLayout";
import { usePasswordConfirmation } from "./usePasswordConfirmation";
import { useReturnToSecurity } from "./useReturnToSecurity";

export function DisableTwoFactorScreen() {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const returnToSecurity = useReturnToSecurity();
  const { control, handleSubmit, setError } = usePasswordConfirmation();

  /** Resolves to the message to show beside the code, if there is one. */
  async function turnOff(password: string, code: string): Promise<string | undefined> {
    const { error } = await dispatch(disableTwoFactor({ password, code }));
    const errorCode = error && toApiError(error).code;
    if (!errorCode || errorCode === "two_factor_not_enabled") {
      playHaptic("success");
      returnToSecurity("Two-step verification turned off");
      return;
    }
    playHaptic("error");
    if (errorCode !== "invalid_password") return describeError(error);
    setError("password", { message: describeError(error) }, { shouldFocus: true });
  }

  return (
    <SecurityLayout title="Two-step verification">
      <SecurityIntro
        icon={ShieldOff}
        tone="danger"
        title="Turn it off?"
        message="Your password alone will open your account, and your recovery codes will stop working."
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoFocus
        autoComplete="current-password"
      />
      <TwoFactorCodeForm
        submitLabel="Turn off"
        hasRecoveryOption
        isDestructive
        onSubmit={(code) => handleSubmit(({ password }) => turnOff(password, code))()}
      />
    </SecurityLayout>
  );
}
