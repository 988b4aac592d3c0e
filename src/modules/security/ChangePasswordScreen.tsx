import { zodResolver } from "@hookform/resolvers/zod";
import KeyRound from "lucide-react-native/icons/key-round";
import { useForm } from "react-hook-form";

import { describeError, toApiError } from "@/api/errors";
import { LIMITS } from "@/api/limits.generated";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { FormTextField } from "@/components/FormTextField";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useHaptics } from "@/hooks/useHaptics";
import { useAppDispatch } from "@/store/hooks";
import { changePassword } from "@/store/security.thunks";

import { passwordChangeSchema, type PasswordChange } from "./passwordSchemas";
import { SecurityIntro } from "./SecurityIntro";
import { SecurityLayout } from "./SecurityLayout";
import { useReturnToSecurity } from "./useReturnToSecurity";

export function ChangePasswordScreen() {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const returnToSecurity = useReturnToSecurity();
  const { control, formState, handleSubmit, setError, setFocus } = useForm<PasswordChange>({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const { discardSheet, allowRemoval } = useDiscardGuard({
    hasChanges: formState.isDirty && !formState.isSubmitting,
    message: "Your password will stay as it is.",
  });

  const submit = handleSubmit(async (passwordChange) => {
    const { error } = await dispatch(changePassword(passwordChange));
    playHaptic(error ? "error" : "success");
    if (error) {
      const fieldName = toApiError(error).code === "invalid_password" ? "currentPassword" : "root";
      setError(fieldName, { message: describeError(error) });
    } else {
      allowRemoval();
      returnToSecurity("Password changed. Your other devices are signed out.");
    }
  });

  return (
    <SecurityLayout title="Change password">
      <SecurityIntro
        icon={KeyRound}
        title="Choose a new password"
        message={`It needs ${LIMITS.passwordMinLength} characters or more. You’ll stay signed in here and be signed out everywhere else.`}
      />
      <FormTextField
        control={control}
        name="currentPassword"
        label="Current password"
        isPassword
        autoFocus
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label="New password"
        isPassword
        autoComplete="new-password"
        passwordRules={`minlength: ${LIMITS.passwordMinLength};`}
        returnKeyType="go"
        onSubmitEditing={() => !formState.isSubmitting && submit()}
      />
      <FieldError message={formState.errors.root?.message} />
      <Button label="Save password" isLoading={formState.isSubmitting} onPress={submit} />
      {discardSheet}
    </SecurityLayout>
  );
}
