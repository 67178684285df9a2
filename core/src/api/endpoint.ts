import type { z } from 'zod';
import type { Access } from '../rules/people';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type Endpoint = {
  summary: string;
  access: Access;
  /** When omitted, every path parameter is a UUID. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** `'file'` is a multipart body with one field, `file`. */
  body?: z.ZodType | 'file';
  /** Lowers the general size limit of a `'file'` body. */
  maxFileMegabytes?: number;
  /** When omitted, the endpoint answers 204. */
  response?: z.ZodType | 'file';
};

export type Endpoints = Record<`${HttpMethod} /${string}`, Endpoint>;

export type PathParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;
