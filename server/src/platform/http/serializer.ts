import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Validates a response and drops every field that the contract does not declare. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;
  return (response) => {
    // Compiled on first use, which keeps hundreds of schemas out of the start-up time.
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
};
