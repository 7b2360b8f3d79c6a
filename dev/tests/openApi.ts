import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import { expect } from 'vitest';

import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApi, 'openapi');

export const operations = Object.entries(openApi.paths).flatMap(([template, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    template,
  })),
);

/** Follows `$ref`, if `node` has one. */
export function resolveReference(node) {
  const keys = node.$ref?.split('/').slice(1);
  return keys ? keys.reduce((parent, key) => parent[key], openApi) : node;
}

export function findOperation(method, path) {
  const pathname = path.split('?')[0];
  const candidates = operations.filter((operation) => operation.method === method);
  return (
    candidates.find(({ template }) => template === pathname) ??
    candidates.find(({ template }) =>
      RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
    )
  );
}

/** Asserts that the OpenAPI file describes `response`, and returns its JSON body, if any. */
export async function readDocumentedBody(operation, response) {
  const isError = response.status >= 400;
  const documented =
    operation.responses[response.status] ?? (isError && operation.responses.default);
  expect(documented, `status ${response.status} is documented`).toBeTruthy();

  const { content } = resolveReference(documented);
  const text = await response.text();
  if (!content) {
    expect(text).toBe('');
    return undefined;
  }
  const mediaType = response.headers.get('content-type')?.split(';')[0];
  expect(Object.keys(content)).toContain(mediaType);
  if (!mediaType.endsWith('json')) return undefined;

  const body = JSON.parse(text);
  ajv.validate(`openapi${content[mediaType].schema.$ref}`, body);
  expect(ajv.errors, text).toBeNull();
  return body;
}
