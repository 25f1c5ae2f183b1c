import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';

import { errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../errors.js';
import type { Endpoint } from './endpoint.js';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;
type Responses = RouteConfig['responses'];

const ERROR_CONTENT = { 'application/json': { schema: errorResponseSchema } };

export function createOpenApiDocument(endpoints: Endpoint[]): OpenApiDocument {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...endpoints.map((endpoint) => ({ type: 'route' as const, route: describeRoute(endpoint) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Klarblatt API', version: '1.0.0' },
  });
}

function describeRoute(endpoint: Endpoint): RouteConfig {
  const { operationId, method, path, summary, params, body } = endpoint;
  const bodyMediaType = endpoint.bodyMediaType ?? 'application/json';
  return {
    operationId,
    method,
    path,
    summary,
    security: endpoint.isPublic ? [] : [{ bearerToken: [] }],
    request: {
      params,
      body: body && { required: true, content: { [bodyMediaType]: { schema: body } } },
    },
    responses: { ...describeSuccess(endpoint), ...describeErrors(endpoint.errorCodes ?? []) },
  };
}

function describeSuccess({ response }: Endpoint): Responses {
  if (response === undefined) return { 204: { description: 'No content' } };
  if (response === 'file') {
    const schema = { type: 'string', format: 'binary' } as const;
    return { 200: { description: 'OK', content: { '*/*': { schema } } } };
  }
  return { 200: { description: 'OK', content: { 'application/json': { schema: response } } } };
}

function describeErrors(errorCodes: readonly ErrorCode[]): Responses {
  const responses: Responses = { default: { description: 'Other errors', content: ERROR_CONTENT } };
  for (const status of new Set(errorCodes.map((code) => HTTP_STATUS_BY_ERROR_CODE[code]))) {
    const codes = errorCodes.filter((code) => HTTP_STATUS_BY_ERROR_CODE[code] === status);
    responses[status] = { description: codes.join(', '), content: ERROR_CONTENT };
  }
  return responses;
}
