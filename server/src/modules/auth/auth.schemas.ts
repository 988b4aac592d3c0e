import { z } from "zod";
import { textSchema, uuidSchema } from "../../http/validation.js";
import { LIMITS } from "../../limits.js";
import { userSchema } from "../users/users.schemas.js";

const MAX_IDENTIFIER_LENGTH = 320;
const MAX_CODE_LENGTH = 64;

const passwordSchema = z.string().min(1).max(LIMITS.passwordMaxLength);
const codeSchema = z.string().min(1).max(MAX_CODE_LENGTH);

export const credentialsSchema = z
  .object({
    identifier: textSchema.trim().min(1).max(MAX_IDENTIFIER_LENGTH),
    password: passwordSchema,
  })
  .meta({ id: "Credentials" });
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;

export const twoFactorChallengeSchema = z
  .object({ twoFactorRequired: z.literal(true), challengeId: uuidSchema })
  .meta({ id: "TwoFactorChallenge" });
export type TwoFactorChallenge = z.infer<typeof twoFactorChallengeSchema>;

export const challengeAnswerSchema = z.object({ challengeId: uuidSchema, code: codeSchema });
export type ChallengeAnswer = z.infer<typeof challengeAnswerSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string() });

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: z.string().min(LIMITS.passwordMinLength).max(LIMITS.passwordMaxLength),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordBodySchema = z.object({ password: passwordSchema });
export const codeBodySchema = z.object({ code: codeSchema });

export const passwordAndCodeSchema = z.object({ password: passwordSchema, code: codeSchema });
export type PasswordAndCode = z.infer<typeof passwordAndCodeSchema>;

export const twoFactorSetupSchema = z
  .object({ secret: z.string(), otpauthUri: z.string() })
  .meta({ id: "TwoFactorSetup" });
export type TwoFactorSetup = z.infer<typeof twoFactorSetupSchema>;

export const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });
