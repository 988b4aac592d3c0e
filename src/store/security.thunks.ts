// Every request is untracked, which keeps passwords, secrets and recovery codes out of the store.
import { UNTRACKED } from "@/api/base.api";
import { toApiError, type RequestError } from "@/api/errors";
import {
  generatedApi,
  type ChangePasswordApiArg,
  type DisableTwoFactorApiArg,
  type TwoFactorSetup,
} from "@/api/generated";

import { twoFactorChanged } from "./session/session.slice";
import type { AppThunk } from "./types";

type RequestThunk<Data> = AppThunk<Promise<{ data?: Data; error?: RequestError }>>;

const { endpoints } = generatedApi;

/** These refusals mean that another device, or a request whose reply was lost, changed the state. */
const adoptTwoFactorState =
  (error: RequestError): AppThunk =>
  (dispatch) => {
    const { code } = toApiError(error);
    if (code === "two_factor_already_enabled") dispatch(twoFactorChanged(true));
    if (code === "two_factor_not_enabled") dispatch(twoFactorChanged(false));
  };

export const changePassword =
  (body: ChangePasswordApiArg["body"]): RequestThunk<unknown> =>
  (dispatch) =>
    dispatch(endpoints.changePassword.initiate({ body }, UNTRACKED));

export const setUpTwoFactor =
  (password: string): RequestThunk<TwoFactorSetup> =>
  async (dispatch) => {
    const body = { password };
    const result = await dispatch(endpoints.setUpTwoFactor.initiate({ body }, UNTRACKED));
    if (result.error) dispatch(adoptTwoFactorState(result.error));
    return result;
  };

export const enableTwoFactor =
  (code: string): RequestThunk<{ recoveryCodes: string[] }> =>
  async (dispatch) => {
    const body = { code };
    const result = await dispatch(endpoints.enableTwoFactor.initiate({ body }, UNTRACKED));
    dispatch(result.error ? adoptTwoFactorState(result.error) : twoFactorChanged(true));
    return result;
  };

export const disableTwoFactor =
  (body: DisableTwoFactorApiArg["body"]): RequestThunk<unknown> =>
  async (dispatch) => {
    const result = await dispatch(endpoints.disableTwoFactor.initiate({ body }, UNTRACKED));
    dispatch(result.error ? adoptTwoFactorState(result.error) : twoFactorChanged(false));
    return result;
  };
