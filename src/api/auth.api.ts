import { generatedApi } from "./generated";

export const {
  useGetCurrentUserQuery,
  useGetServerInfoQuery,
  useLoginMutation,
  useVerifyTwoFactorCodeMutation,
} = generatedApi;
