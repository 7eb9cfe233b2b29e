import {
  ERROR_STATUSES,
  type ErrorCode,
} from '@michikusa/core/contract/errorCodes';
import {
  ApiError,
  errorResponseSchema,
  type ErrorDetails,
} from '@michikusa/core/contract/errors';
import type {
  RouteDefinition,
  RouteGroup,
  RouteResponse,
} from '@michikusa/core/contract/route';
import {
  buildPath,
  createRouteClient,
  type UntypedRequest,
} from '@michikusa/core/contract/routeClient';
import {CSRF_HEADER} from '@michikusa/core/contract/staff/session';
import axios, {type AxiosError} from 'axios';
import {i18nProvider} from '../i18n/i18nProvider';

const REQUEST_TIMEOUT_MS = 120_000;

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: {indexes: null},
});

export function setCsrfToken(csrfToken: string): void {
  httpClient.defaults.headers.common[CSRF_HEADER] = csrfToken;
}

export function addUnauthenticatedListener(listener: () => void): void {
  httpClient.interceptors.response.use(null, (error: AxiosError) => {
    if (error.status === ERROR_STATUSES.unauthenticated) {
      listener();
    }
    throw error;
  });
}

/** react-admin displays `error.message`, so here it is the translation of `errors.<code>`. */
export function createTranslatedError(code: ErrorCode, details?: ErrorDetails) {
  const message = i18nProvider.translate(`errors.${code}`, {
    ...details,
    _: i18nProvider.translate('errors.invalid_request'),
  });
  return new ApiError(code, message, details);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

function isErrorCode(code: string): code is ErrorCode {
  return code in ERROR_STATUSES;
}

async function readErrorBody({response}: AxiosError): Promise<unknown> {
  const body = response?.data;
  return body instanceof Blob && body.type.startsWith('application/json')
    ? JSON.parse(await body.text())
    : body;
}

async function throwApiError(error: AxiosError): Promise<never> {
  const {data} = errorResponseSchema.safeParse(await readErrorBody(error));
  throw data && isErrorCode(data.code)
    ? createTranslatedError(data.code, data.details)
    : new ApiError(
        'unavailable',
        i18nProvider.translate('errors.noConnection'),
      );
}

function buildRequestConfig(
  route: RouteDefinition,
  {params, query, body}: UntypedRequest,
) {
  return {
    method: route.method,
    url: buildPath(route, params),
    params: query,
    data: body,
  };
}

/** Call this directly only to upload a `File` or `FormData` as `body`; otherwise use `createApi`. */
export async function sendRequest<Route extends RouteDefinition>(
  route: Route,
  request: UntypedRequest,
): Promise<RouteResponse<Route>> {
  const response = await httpClient
    .request(buildRequestConfig(route, request))
    .catch(throwApiError);
  return response.data;
}

/** One typed method per route. Each rejects with an `ApiError` whose message is ready to display. */
export function createApi<Routes extends RouteGroup>(routes: Routes) {
  return createRouteClient(routes, sendRequest);
}

/** Has no timeout, because a large export streams for minutes. */
export function fetchBlob(route: RouteDefinition, request: UntypedRequest) {
  return httpClient
    .request<Blob>({
      ...buildRequestConfig(route, request),
      responseType: 'blob',
      timeout: 0,
    })
    .catch(throwApiError);
}
