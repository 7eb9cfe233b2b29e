import {languageSchema, type Language} from '@michikusa/core/contract/fields';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Database} from '../../db/database';
import {getCitySettings} from '../city/queries';
import type {PageName} from './contract';
import type {Html} from './html';
import {renderPage, type Page} from './layout';

const languageQuerySchema = z.object({lang: languageSchema});

/** `?lang=`, else whichever of the two languages the browser lists first, else Japanese. */
export function getPageLanguage(request: FastifyRequest): Language {
  const browserLanguage =
    request.headers['accept-language']?.match(/\b(ja|en)\b/)?.[0];
  return (
    languageQuerySchema.safeParse(request.query).data?.lang ??
    (browserLanguage === 'en' ? 'en' : 'ja')
  );
}

export function sendPage(
  reply: FastifyReply,
  page: Omit<Page, 'language'>,
): FastifyReply {
  const language = getPageLanguage(reply.request);
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'private, no-cache')
    .send(renderPage({...page, language}).markup);
}

export async function sendCityPage(
  db: Database,
  reply: FastifyReply,
  name: PageName,
  content: Html,
): Promise<FastifyReply> {
  return sendPage(reply, {name, content, city: await getCitySettings(db)});
}
