import { defineRoute } from "../../http/route.js";
import {
  codeBodySchema,
  passwordAndCodeSchema,
  passwordBodySchema,
  passwordChangeSchema,
  recoveryCodesSchema,
  twoFactorSetupSchema,
} from "./auth.schemas.js";
import {
  changePassword,
  disableTwoFactor,
  enableTwoFactor,
  setUpTwoFactor,
} from "./security.service.js";

export const securityRoutes = [
  defineRoute(
    {
      operationId: "changePassword",
      summary: "Change the password and end all other sessions",
      method: "post",
      path: "/auth/password",
      body: passwordChangeSchema,
    },
    ({ context, caller, body }) => changePassword(context, caller, body),
  ),
  defineRoute(
    {
      operationId: "setUpTwoFactor",
      summary: "Generate a TOTP secret",
      method: "post",
      path: "/auth/2fa/setup",
      body: passwordBodySchema,
      response: twoFactorSetupSchema,
    },
    ({ context, caller, body }) => setUpTwoFactor(context, caller, body.password),
  ),
  defineRoute(
    {
      operationId: "enableTwoFactor",
      summary: "Confirm the TOTP secret with a code and get the recovery codes",
      method: "post",
      path: "/auth/2fa/enable",
      body: codeBodySchema,
      response: recoveryCodesSchema,
    },
    async ({ context, caller, body }) => ({
      recoveryCodes: await enableTwoFactor(context, caller, body.code),
    }),
  ),
  defineRoute(
    {
      operationId: "disableTwoFactor",
      summary: "Turn off two-step verification",
      method: "post",
      path: "/auth/2fa/disable",
      body: passwordAndCodeSchema,
    },
    ({ context, caller, body }) => disableTwoFactor(context, caller, body),
  ),
];
