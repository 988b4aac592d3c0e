import Shield from "lucide-react-native/icons/shield";

import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";

import { SecurityIntro } from "./SecurityIntro";
import { usePasswordConfirmation } from "./usePasswordConfirmation";

type PasswordStepProps = {
  /** Resolves to the error message if the password is refused. */
  onSubmit: (password: string) => Promise<string | undefined>;
};

export function PasswordStep({ onSubmit }: PasswordStepProps) {
  const { control, formState, handleSubmit, setError } = usePasswordConfirmation();

  const submit = handleSubmit(async ({ password }) => {
    const message = await onSubmit(password);
    if (message) setError("password", { message });
  });

  return (
    <>
      <SecurityIntro
        icon={Shield}
        title="Confirm it’s you"
        message="Enter your password. Next, you’ll add Tessera to an authenticator app."
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => !formState.isSubmitting && submit()}
      />
      <Button label="Continue" isLoading={formState.isSubmitting} onPress={submit} />
    </>
  );
}
