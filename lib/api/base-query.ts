import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { AxiosError, isAxiosError } from 'axios';
import i18next from 'i18next';

import { setServerReachable } from '@/lib/store/connection';
import { endSession, selectSession, type SessionRootState } from '@/lib/store/session';

import { toApiError, type ApiError } from './api-error';
import type { ServerConnection } from './server-connection';

interface RequestArguments {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
  /** Replaces the client's timeout, in milliseconds. */
  timeout?: number;
}

export const sendRequest: BaseQueryFn<RequestArguments, unknown, ApiError> = async (
  { url, method, body, params, headers, timeout },
  { dispatch, extra, getState, signal },
) => {
  const getToken = () => selectSession(getState() as SessionRootState)?.token;
  const token = getToken();
  try {
    const response = await (extra as ServerConnection).httpClient.request<unknown>({
      url,
      method,
      params,
      signal,
      timeout,
      data: body,
      headers: {
        ...headers,
        'Accept-Language': i18next.language,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    // Axios returns a body that is not JSON as text, and such a body is not from the API.
    if (typeof response.data === 'string' && response.data !== '') {
      throw new AxiosError('The response body is not JSON.', AxiosError.ERR_BAD_RESPONSE);
    }
    dispatch(setServerReachable(true));
    return { data: response.data };
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const apiError = toApiError(error);
    if (!signal.aborted) {
      dispatch(setServerReachable(apiError.kind === 'refused'));
    }
    // A late 401 for an earlier session must not end the current one.
    if (apiError.kind === 'refused' && apiError.status === 401 && token && token === getToken()) {
      dispatch(endSession());
    }
    return { error: apiError };
  }
};
