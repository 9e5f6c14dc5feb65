import { z } from 'zod';
import type { TestServer } from './test-server.ts';

/** The part of JSON Schema that the API's inputs use. */
const jsonSchemaSchema = z.object({
  type: z.string().optional(),
  format: z.string().optional(),
  pattern: z.string().optional(),
  enum: z.array(z.unknown()).optional(),
  default: z.unknown().optional(),
  minimum: z.number().optional(),
  maximum: z.number().optional(),
  minLength: z.number().optional(),
  maxLength: z.number().optional(),
  minItems: z.number().optional(),
  maxItems: z.number().optional(),
  required: z.array(z.string()).optional(),
  get properties() {
    return z.record(z.string(), jsonSchemaSchema).optional();
  },
  get items() {
    return jsonSchemaSchema.optional();
  },
  get oneOf() {
    return z.array(jsonSchemaSchema).optional();
  },
  get anyOf() {
    return z.array(jsonSchemaSchema).optional();
  },
});
export type JsonSchema = z.infer<typeof jsonSchemaSchema>;

const parameterSchema = z.object({
  in: z.string(),
  name: z.string(),
  required: z.boolean().optional(),
  schema: jsonSchemaSchema,
});

const methodSchema = z.enum(['get', 'post', 'put', 'patch', 'delete']);

const operationSchema = z.object({
  operationId: z.string(),
  'x-access': z.enum(['public', 'signed', 'member', 'staff', 'merchandiser']),
  'x-rate-limit': z.object({ name: z.string() }).optional(),
  parameters: z.array(parameterSchema).default([]),
  requestBody: z.object({ content: z.record(z.string(), z.object({ schema: jsonSchemaSchema })) }).optional(),
});

const documentSchema = z.object({
  paths: z.record(z.string(), z.partialRecord(methodSchema, operationSchema)),
});

function buildObjectSchema(parameters: z.infer<typeof parameterSchema>[], location: string): JsonSchema {
  const matching = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(matching.map(({ name, schema }) => [name, schema])),
    required: matching.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Every operation of the OpenAPI document. Throws for one without an `operationId` or an access rule. */
export function listOperations({ app }: TestServer) {
  return Object.entries(documentSchema.parse(app.swagger()).paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      id: operation.operationId,
      method: methodSchema.parse(method),
      path,
      access: operation['x-access'],
      isRateLimited: operation['x-rate-limit'] !== undefined,
      schemas: {
        params: buildObjectSchema(operation.parameters, 'path'),
        query: buildObjectSchema(operation.parameters, 'query'),
        body: operation.requestBody?.content['application/json']?.schema,
      },
    })),
  );
}
export type Operation = ReturnType<typeof listOperations>[number];

export interface Field {
  /** Such as `body.lines.0.qty`. */
  path: string;
  /** The last key of `path` that is not an array index. */
  name: string;
  schema: JsonSchema;
}

function listNestedFields(field: Field): Field[] {
  const { path, name } = field;
  const { anyOf, oneOf, items, properties = {} } = field.schema;
  const alternatives = anyOf ?? oneOf;
  if (alternatives) return alternatives.flatMap((schema) => listNestedFields({ path, name, schema }));
  const children = items
    ? [{ path: `${path}.0`, name, schema: items }]
    : Object.entries(properties).map(([key, schema]) => ({ path: `${path}.${key}`, name: key, schema }));
  return [field, ...children.flatMap(listNestedFields)];
}

/** Every value that a caller can set in the path, the query or the body, at any depth. */
export function listFields({ schemas }: Operation): Field[] {
  return Object.entries(schemas)
    .flatMap(([name, schema]) => (schema ? listNestedFields({ path: name, name, schema }) : []))
    .filter(({ path, schema }) => path.includes('.') && schema.type !== 'null');
}

/** The path segment that says what `{id}` names, such as `orders`. */
export function getCollectionName({ path }: Operation): string {
  return /([\w-]+)\/\{id\}/.exec(path)?.[1] ?? '';
}
