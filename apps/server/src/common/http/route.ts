import type { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import type { Endpoint } from './endpoint.js';

export interface Caller {
  accountId: string;
  sessionId: string;
  ipAddress: string;
}

export interface FileResponse {
  mediaType: string;
  content: Buffer;
}

type Parsed<TSchema> = TSchema extends z.ZodType ? z.output<TSchema> : undefined;

interface RouteRequest<TEndpoint extends Endpoint> {
  caller: TEndpoint['isPublic'] extends true ? Pick<Caller, 'ipAddress'> : Caller;
  params: Parsed<TEndpoint['params']>;
  body: Parsed<TEndpoint['body']>;
}

type RouteResponse<TEndpoint extends Endpoint> = TEndpoint['response'] extends z.ZodType
  ? z.output<TEndpoint['response']>
  : TEndpoint['response'] extends 'file'
    ? FileResponse
    : void;

export interface Route {
  endpoint: Endpoint;
  handle(
    dependencies: Dependencies,
    request: { caller: Partial<Caller>; params: unknown; body: unknown },
  ): Promise<unknown>;
}

/** Binds `handle` to `endpoint`. The router authenticates and validates before it calls it. */
export function defineRoute<TEndpoint extends Endpoint>(
  endpoint: TEndpoint,
  handle: (
    dependencies: Dependencies,
    request: RouteRequest<TEndpoint>,
  ) => Promise<RouteResponse<TEndpoint>>,
): Route {
  return { endpoint, handle };
}
