import Clock from "lucide-react-native/icons/clock";
import { useFormState, type UseFormReturn } from "react-hook-form";

import type { Credentials } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Text } from "@/components/Text";
import { useAppSelector } from "@/store/hooks";

import { NoAccountNote } from "./NoAccountNote";

type CredentialsStepProps = { form: UseFormReturn<Credentials>; onSubmit: () => void };

export function CredentialsStep({ form: { control, setFocus }, onSubmit }: CredentialsStepProps) {
  const { isSubmitting } = useFormState({ control });
  const isSessionExpired = useAppSelector((state) => state.session.expiredUser !== null);

  return (
    <>
      <Text role="heading" variant="sheetTitle">
        Sign in
      </Text>
      {isSessionExpired && (
        <Banner
          variant="card"
          tone="info"
          icon={Clock}
          title="Your session has ended"
          message="Sign in to carry on where you left off."
        />
      )}
      <FormTextField
        control={control}
        name="identifier"
        label="Email or username"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => !isSubmitting && onSubmit()}
      />
      <Button label="Sign in" isLoading={isSubmitting} onPress={() => onSubmit()} />
      <NoAccountNote />
    </>
  );
}
