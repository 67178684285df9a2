import type { EndpointKey, EndpointRequest, EndpointResponse } from '@parvis/core/api/contract';
import axios, { type AxiosRequestConfig, type AxiosResponseHeaders } from 'axios';
import { apiUrl, requestTimeoutMs, transferTimeoutMs } from '../config/api';
import { getLanguage } from '../i18n';
import { probeServer } from './connectivity';
import { toFormPart } from './deviceFiles';
import type { LocalFile } from './localFile';
import { isConnectionError, toRequestError } from './requestError';

export type ApiInput<Key extends EndpointKey> = EndpointRequest<Key, 'input', LocalFile>;
type UntypedInput = { params?: Record<string, string>; query?: object; body?: unknown };
type CallOptions = Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress'>;

/** Bound to one session for life, so a late callback can never act with another user's token. */
export type ApiClient = {
  call: <Key extends EndpointKey>(
    key: Key,
    input: ApiInput<Key>,
    options?: CallOptions,
  ) => Promise<EndpointResponse<Key>>;
  download: (path: string) => Promise<{ bytes: ArrayBuffer; contentType: string }>;
  /** For image and audio players, which make their own requests. */
  authHeaders: Record<string, string>;
};

type ClientSession = { token: string; signal: AbortSignal; onExpired: () => void };

function isLocalFile(body: unknown): body is LocalFile {
  return typeof body === 'object' && body !== null && 'uri' in body;
}

async function buildRequest(
  key: EndpointKey,
  { params = {}, query, body }: UntypedInput,
): Promise<AxiosRequestConfig> {
  const [method, pathTemplate = ''] = key.split(' ');
  const url = pathTemplate.replace(/:(\w+)/g, (_placeholder, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  if (!isLocalFile(body)) return { method, url, params: query, data: body };

  const data = new FormData();
  data.append('file', await toFormPart(body));
  // Without this header, axios labels React Native's FormData as URL-encoded, which Android rejects.
  return {
    method,
    url,
    params: query,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: transferTimeoutMs,
  };
}

/** axios applies `responseType` to error responses too, so their JSON body arrives as bytes. */
function decodeErrorBody(bytes: ArrayBuffer, headers: AxiosResponseHeaders, status = 0): unknown {
  const isJsonError = status >= 400 && String(headers['content-type']).startsWith('application/json');
  return isJsonError ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
}

export function createApiClient(session?: ClientSession): ApiClient {
  const authHeaders: Record<string, string> = session ? { Authorization: `Bearer ${session.token}` } : {};
  const http = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    timeout: requestTimeoutMs,
    signal: session?.signal,
    headers: { ...authHeaders, 'Content-Type': 'application/json' },
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', getLanguage());
    return config;
  });
  http.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toRequestError(cause);
    if (error.kind === 'unauthenticated') session?.onExpired();
    if (isConnectionError(error)) void probeServer();
    throw error;
  });

  return {
    authHeaders,
    async call<Key extends EndpointKey>(key: Key, input: ApiInput<Key>, options?: CallOptions) {
      const response = await http.request<EndpointResponse<Key>>({
        ...(await buildRequest(key, input as UntypedInput)),
        ...options,
      });
      return response.data;
    },
    async download(path) {
      const response = await http.get<ArrayBuffer>(path, {
        responseType: 'arraybuffer',
        transformResponse: decodeErrorBody,
        timeout: transferTimeoutMs,
      });
      return { bytes: response.data, contentType: String(response.headers['content-type']) };
    },
  };
}
