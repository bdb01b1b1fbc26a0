import { AxiosError } from 'axios';
import type { TFunction } from 'i18next';
import * as v from 'valibot';

const ErrorBodySchema = v.looseObject({ code: v.string(), message: v.string() });

export type ApiError =
  /** The server answered. `body` has the fields that a specific `code` adds. */
  | { kind: 'refused'; status: number; body: v.InferOutput<typeof ErrorBodySchema> }
  | { kind: 'timeout' }
  /** No answer, or one from something else on the way, such as a proxy or a Wi-Fi login page. */
  | { kind: 'unreachable' };

export function toApiError(error: AxiosError): ApiError {
  if (error.response && v.is(ErrorBodySchema, error.response.data)) {
    return { kind: 'refused', status: error.response.status, body: error.response.data };
  }
  return { kind: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable' };
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

/** Returns the server's error body, or undefined when `error` is not the server's answer. */
export function getErrorBody(error: unknown): v.InferOutput<typeof ErrorBodySchema> | undefined {
  return isApiError(error) && error.kind === 'refused' ? error.body : undefined;
}

export function isConnectionError(error: unknown): boolean {
  return isApiError(error) && error.kind !== 'refused';
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!isApiError(error)) {
    return t('common.errors.unexpected');
  }
  return error.kind === 'refused' ? error.body.message : t(`common.errors.${error.kind}`);
}
