import fc from 'fast-check';

import { createPhotoForm } from '../src';
import { resolveReference } from './openApi';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  '%_\\',
  '" OR 1=1 --',
  'NEAR(a* ^b',
  '<b>=1+1',
  'ḓ'.repeat(2001),
];
const EDGE_DATES = ['0000-01-01', '9999-12-31', '+262142-12-31', '-262143-01-01', '2027-02-30'];

function addEdgeValues(arbitrary, edgeValues) {
  return fc.oneof({ arbitrary, weight: 6 }, { arbitrary: edgeValues, weight: 1 });
}

function createStringArbitrary(schema, ids) {
  const timestamps = fc
    .date({ min: new Date('2025-01-01'), max: new Date('2028-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const edgeDates = fc.constantFrom(...EDGE_DATES);
  switch (schema.format) {
    case 'uuid':
      return fc.oneof(fc.constantFrom(...ids), fc.uuid({ version: 4 }));
    case 'date':
      return addEdgeValues(
        timestamps.map((timestamp) => timestamp.slice(0, 10)),
        edgeDates,
      );
    case 'date-time':
      return addEdgeValues(
        timestamps,
        edgeDates.map((date) => `${date}T23:59:59Z`),
      );
    default:
      return addEdgeValues(
        fc.oneof(
          fc.string({ minLength: schema.minLength }),
          fc.string({ minLength: schema.minLength, unit: 'binary' }),
        ),
        fc.constantFrom(...EDGE_STRINGS),
      );
  }
}

function createValueArbitrary(node, ids) {
  const schema = resolveReference(node);
  const createChild = (child) => createValueArbitrary(child, ids);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.oneOf) return fc.oneof(...schema.oneOf.map(createChild));
  if (schema.allOf) {
    return fc.tuple(...schema.allOf.map(createChild)).map((parts) => Object.assign({}, ...parts));
  }
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => createChild({ ...schema, type })));
  }
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return addEdgeValues(
        fc.nat(4),
        fc.constantFrom(-1, 2 ** 31 - 1, 2 ** 32 - 1, 2 ** 53, 2 ** 63),
      );
    case 'number':
      return addEdgeValues(fc.double({ min: -35, max: 35, noNaN: true }), fc.double());
    case 'string':
      return createStringArbitrary(schema, ids);
    case 'array':
      return fc.array(createChild(schema.items), { maxLength: 4 });
    default:
      return createObjectArbitrary(schema, ids);
  }
}

function createObjectArbitrary({ properties = {}, required = [] }, ids) {
  const fields = Object.entries(properties).map(([name, schema]) => [
    name,
    createValueArbitrary(schema, ids),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

function createBodyArbitrary(content, { ids, jpeg }) {
  if (!content) return fc.constant(undefined);
  if (content['application/json']) {
    const bodies = createValueArbitrary(content['application/json'].schema, ids);
    return addEdgeValues(bodies, fc.jsonValue({ maxDepth: 2 }));
  }
  const truncatedJpegs = fc.nat(jpeg.length).map((length) => jpeg.subarray(0, length));
  return fc.oneof(fc.uint8Array(), truncatedJpegs).map(createPhotoForm);
}

function formatPath(template, parameters) {
  const query = new URLSearchParams();
  let path = template;
  for (const [name, value] of Object.entries(parameters)) {
    if (path.includes(`{${name}}`)) path = path.replace(`{${name}}`, encodeURIComponent(value));
    else if (value !== null) query.set(name, value);
  }
  return `${path}?${query}`;
}

/** Generates `{ path, body }` for `operation`: mostly as its schema says, sometimes not. */
export function createRequestArbitrary(operation, samples) {
  const parameters = operation.parameters ?? [];
  const parameterSchema = {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  return fc.record({
    path: createObjectArbitrary(parameterSchema, samples.ids).map((values) =>
      formatPath(operation.template, values),
    ),
    body: createBodyArbitrary(operation.requestBody?.content, samples),
  });
}
