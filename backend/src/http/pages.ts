import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { languageSchema, type Language } from '../../../common/api';

/** The options of a route that the OpenAPI file omits. */
export const UNDOCUMENTED_ROUTE = { schema: { hide: true } };

const supportedLanguageSchema = languageSchema.unwrap();
const languageQuerySchema = z.object({ language: supportedLanguageSchema });

/** Returns the query's `language`, or else the first supported language of Accept-Language. */
export function selectLanguage({ query, headers }: FastifyRequest): Language {
  const acceptedLanguage = headers['accept-language']
    ?.toLowerCase()
    .match(/(?<=^|,\s?)[a-z]+/g)
    ?.find(code => supportedLanguageSchema.safeParse(code).success);
  return (
    languageQuerySchema.safeParse(query).data?.language ??
    languageSchema.parse(acceptedLanguage)
  );
}

export function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(html);
}
