import {
  MAX_PAGE_SIZE,
  type Account,
  type FailureEnvelope,
  type Page,
  type SuccessEnvelope,
} from '@turnwell/domain';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { useConnectionStore } from '../connection/connectionStore';
import { endSession, useSessionStore } from '../session/sessionStore';
import { ApiError, describeError } from './errors';
import { PATHS } from './paths';
import { ACCOUNT_KEY, queryClient, refreshQueries } from './queryClient';

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'headers' | 'responseType' | 'timeout'
> {
  pathParams?: Record<string, string>;
  query?: object;
  body?: unknown;
  /** Sends no session token, so the response is accepted even if the session ends meanwhile. */
  isAnonymous?: boolean;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type ApiPath = (typeof PATHS)[keyof typeof PATHS];

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

function toApiError({
  code,
  response,
}: AxiosError<Partial<FailureEnvelope> | undefined>): ApiError {
  if (!response) return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'network_error', null);
  // A proxy in front of a stopped server answers without an envelope.
  const fallbackCode = response.status > 500 ? 'service_unavailable' : 'internal_error';
  return new ApiError(response.data?.code ?? fallbackCode, response.status, response.data?.errors);
}

function handleFailure(error: ApiError, path: ApiPath): void {
  switch (error.code) {
    case 'network_error':
    case 'service_unavailable':
      return useConnectionStore.setState({ isServerReachable: false, isDataStale: true });
    case 'timeout':
      return useConnectionStore.setState({ isDataStale: true });
    case 'unauthenticated':
      return endSession(describeError(error));
    case 'not_a_member':
      if (path === PATHS.account)
        return endSession(
          'Your access was removed by a clinic owner. Ask your clinic administrator.',
        );
      return void queryClient.invalidateQueries(
        { queryKey: ACCOUNT_KEY },
        { cancelRefetch: false },
      );
  }
}

function followRoleChange({ headers }: AxiosResponse): void {
  const memberships = queryClient.getQueryData<Account>(ACCOUNT_KEY)?.memberships;
  const membership = memberships?.find(({ clinicId }) => clinicId === headers['x-clinic-id']);
  if (membership && membership.role !== headers['x-clinic-role']) void refreshQueries(ACCOUNT_KEY);
}

/** Resolves to the whole response, and rejects with an ApiError. */
export async function sendRawRequest<Body>(
  method: Method,
  path: ApiPath,
  { pathParams = {}, query, body, headers, isAnonymous, ...config }: RequestOptions = {},
): Promise<AxiosResponse<Body>> {
  const { sessionToken } = useSessionStore.getState();
  const hasToken = sessionToken !== null && !isAnonymous;
  const isSameSession = (): boolean => sessionToken === useSessionStore.getState().sessionToken;
  const response = await httpClient
    .request<Body>({
      ...config,
      method,
      url: path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(String(pathParams[name])),
      ),
      params: query,
      data: body,
      headers: { ...headers, Authorization: hasToken ? `Bearer ${sessionToken}` : undefined },
    })
    .catch((axiosError: AxiosError<FailureEnvelope>) => {
      const error = toApiError(axiosError);
      if (isSameSession()) handleFailure(error, path);
      throw error;
    });
  // The device is shared: a response for the previous user must not reach the cache.
  if (hasToken && !isSameSession()) throw new ApiError('unauthenticated', null);
  followRoleChange(response);
  return response;
}

/** Resolves to the envelope's `data`, and rejects with an ApiError. */
export async function sendRequest<Data>(
  method: Method,
  path: ApiPath,
  options?: RequestOptions,
): Promise<Data> {
  return (await sendRawRequest<SuccessEnvelope<Data>>(method, path, options)).data.data;
}

/** Reads every page of a list that a screen needs whole. */
export async function fetchAllPages<Item>(path: ApiPath, options: RequestOptions): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await sendRequest('GET', path, {
      ...options,
      query: { ...options.query, limit: MAX_PAGE_SIZE, cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
