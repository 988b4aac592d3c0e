import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { passwordConfirmationSchema, type PasswordConfirmation } from "./passwordSchemas";

/** A form whose one field is the user's current password. */
export function usePasswordConfirmation() {
  return useForm<PasswordConfirmation>({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: "" },
  });
}
