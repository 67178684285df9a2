import type { EndpointKey, EndpointRequest, EndpointResponse } from '@parvis/core/api/contract';
import type { ErrorBody } from '@parvis/core/api/schemas';

export type ClientInput<Key extends EndpointKey> = EndpointRequest<Key, 'input', Buffer>;
type UntypedInput = { params?: Record<string, string>; query?: object; body?: unknown };

export class HttpError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

function encodeBody(body: unknown): Pick<RequestInit, 'body' | 'headers'> {
  if (body === undefined) return {};
  if (!Buffer.isBuffer(body))
    return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(body)]), 'upload');
  return { body: form };
}

/** Calls the API as an integration would. The demo data, the tests and the benchmark share it. */
export class HttpClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  fetchPath(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (this.token) headers.set('authorization', `Bearer ${this.token}`);
    return fetch(this.baseUrl + path, { ...init, headers });
  }

  /** Returns the raw response, whatever its status. */
  sendRequest<Key extends EndpointKey>(key: Key, input?: Partial<ClientInput<Key>>): Promise<Response> {
    const { params = {}, query = {}, body }: UntypedInput = input ?? {};
    const [method, pathTemplate = ''] = key.split(' ');
    const path = pathTemplate.replace(/:(\w+)/g, (_placeholder, name: string) =>
      encodeURIComponent(params[name] ?? ''),
    );
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined) as [string, string][],
    );
    return this.fetchPath(`${path}?${search.toString()}`, { method, ...encodeBody(body) });
  }

  /** Returns the parsed response, or throws an `HttpError`. */
  async call<Key extends EndpointKey>(
    key: Key,
    input?: Partial<ClientInput<Key>>,
  ): Promise<EndpointResponse<Key, Buffer>> {
    const response = await this.sendRequest(key, input);
    const isJson =
      response.headers.get('content-type')?.startsWith('application/json') &&
      !response.headers.has('accept-ranges');
    const body: unknown = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new HttpError(response.status, body as ErrorBody);
    return body as EndpointResponse<Key, Buffer>;
  }

  /** Returns the file's id. */
  async uploadFile(bytes: Buffer): Promise<string> {
    return (await this.call('POST /files', { body: bytes })).id;
  }
}

export type UserClient = HttpClient & { id: string; companyId: string; name: string; email: string };
