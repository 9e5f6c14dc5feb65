import { once } from 'es-toolkit';
import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a response and strips the keys that its schema does not declare. Zod compiles parsing but not encoding,
 * so this parses the decoded side and leaves the one codec, `instantSchema`, to `Date.toJSON`.
 */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const getCompiledSchema = once(() => z.compile(z.output(schema)));
  return (body) => JSON.stringify(getCompiledSchema().parse(body));
};
