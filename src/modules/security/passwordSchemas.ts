import * as z from "zod/mini";

import { LIMITS } from "@/api/limits.generated";

const { passwordMinLength, passwordMaxLength } = LIMITS;

const fitsMaxLength = z.maxLength(
  passwordMaxLength,
  `A password has at most ${passwordMaxLength} characters.`,
);

export const passwordConfirmationSchema = z.object({
  password: z.string().check(z.minLength(1, "Enter your password."), fitsMaxLength),
});

export const passwordChangeSchema = z
  .object({
    currentPassword: z
      .string()
      .check(z.minLength(1, "Enter your current password."), fitsMaxLength),
    newPassword: z
      .string()
      .check(
        z.minLength(passwordMinLength, `Use at least ${passwordMinLength} characters.`),
        fitsMaxLength,
      ),
  })
  .check(
    z.refine(({ currentPassword, newPassword }) => newPassword !== currentPassword, {
      path: ["newPassword"],
      error: "Choose a password that isn’t your current one.",
    }),
  );

export type PasswordConfirmation = z.infer<typeof passwordConfirmationSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
