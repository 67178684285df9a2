import { type Language, languages, resolveLanguage } from '@parvis/core/rules/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function getRequestLanguage(request: FastifyRequest): Language {
  return resolveLanguage(new Negotiator(request).language([...languages]));
}
