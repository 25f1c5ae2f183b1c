import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];
export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = {
  signal?: AbortSignal;
} & (Operation<Method, Path> extends { parameters: { path: infer Parameters } }
  ? { path: Parameters }
  : unknown) &
  (Operation<Method, Path> extends { requestBody: { content: { 'application/json': infer Body } } }
    ? { body: Body }
    : unknown);

type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 202 | 204)];

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? SuccessResponse<Responses> extends { content: { 'application/json': infer Body } }
      ? Body
      : undefined
    : never;
