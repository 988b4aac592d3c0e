import { z } from "zod";
import { definePublicRoute } from "../../http/route.js";
import {
  challengeAnswerSchema,
  credentialsSchema,
  refreshTokenBodySchema,
  sessionSchema,
  twoFactorChallengeSchema,
} from "./auth.schemas.js";
import { answerChallenge, logIn } from "./login.service.js";
import { refreshSession, revokeSession } from "./sessions.service.js";

export const authRoutes = [
  definePublicRoute(
    {
      operationId: "login",
      summary: "Sign in with an email or username and a password",
      method: "post",
      path: "/auth/login",
      body: credentialsSchema,
      response: z.union([sessionSchema, twoFactorChallengeSchema]),
    },
    ({ context, body, request }) => logIn(context, body, request.ip),
  ),
  definePublicRoute(
    {
      operationId: "verifyTwoFactorCode",
      summary: "Finish a sign-in with a TOTP code or a recovery code",
      method: "post",
      path: "/auth/2fa",
      body: challengeAnswerSchema,
      response: sessionSchema,
    },
    ({ context, body }) => answerChallenge(context, body),
  ),
  definePublicRoute(
    {
      operationId: "refreshSession",
      summary: "Exchange a refresh token for new tokens",
      method: "post",
      path: "/auth/refresh",
      body: refreshTokenBodySchema,
      response: sessionSchema,
    },
    ({ context, body }) => refreshSession(context.database, body.refreshToken),
  ),
  definePublicRoute(
    {
      operationId: "logout",
      summary: "End the session of a refresh token",
      method: "post",
      path: "/auth/logout",
      body: refreshTokenBodySchema,
    },
    ({ context, body }) => revokeSession(context.database, body.refreshToken),
  ),
];
