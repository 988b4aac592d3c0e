import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { useLoginMutation, useVerifyTwoFactorCodeMutation } from "@/api/auth.api";
import { describeError, toApiError } from "@/api/errors";
import type { Credentials } from "@/api/generated";
import { useHaptics } from "@/hooks/useHaptics";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { startSession } from "@/store/session/session.thunks";

const credentialsSchema = z.object({
  identifier: z.string().check(z.trim(), z.minLength(1, "Enter your email or username.")),
  password: z.string().check(z.minLength(1, "Enter your password.")),
});

/** Both steps of signing in. The form outlives the code step, so going back keeps its values. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const expiredUser = useAppSelector((state) => state.session.expiredUser);
  const [login] = useLoginMutation();
  const [verifyCode] = useVerifyTwoFactorCodeMutation();
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const form = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { identifier: expiredUser?.email ?? "", password: "" },
  });

  async function submitCredentials(credentials: Credentials) {
    const { data, error } = await login({ credentials });
    if (!data) {
      playHaptic("error");
      form.setError("password", { message: describeError(error) });
    } else if ("challengeId" in data) {
      setChallengeId(data.challengeId);
    } else {
      await dispatch(startSession(data));
    }
  }

  /** Resolves to the message to show beside the code, if there is one. */
  async function submitCode(code: string): Promise<string | undefined> {
    if (!challengeId) return;
    const { data, error } = await verifyCode({ body: { challengeId, code } });
    if (data) {
      await dispatch(startSession(data));
      return;
    }
    playHaptic("error");
    if (toApiError(error).code !== "challenge_expired") return describeError(error);
    setChallengeId(null);
    form.setError("password", { message: describeError(error) });
  }

  return {
    form,
    hasChallenge: challengeId !== null,
    submitCredentials: form.handleSubmit(submitCredentials),
    submitCode,
    cancelChallenge: () => setChallengeId(null),
  };
}
