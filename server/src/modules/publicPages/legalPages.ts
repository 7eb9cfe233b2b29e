import type {FastifyInstance, FastifyReply} from 'fastify';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {addRoute} from '../../http/router';
import {getCurrentLegalTexts} from '../city/queries';
import {pageRoutes} from './contract';
import {buildErrorPageOptions} from './errorPage';
import {html} from './html';
import {getPageLanguage, sendCityPage} from './sendPage';
import {PAGE_TEXTS} from './texts';

async function sendLegalPage(
  db: Database,
  reply: FastifyReply,
  name: 'terms' | 'privacy',
) {
  const language = getPageLanguage(reply.request);
  const legalTexts = await getCurrentLegalTexts(db);
  const translation = language === 'en' ? legalTexts[`${name}En`] : null;
  const paragraphs = (translation ?? legalTexts[name]).split(/\n\s*\n/);
  const revisionDate = legalTexts.createdAt.toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'Asia/Tokyo',
  });

  const content = html`
    <p class="secondary">
      ${PAGE_TEXTS[language].formatRevision(legalTexts.termsVersion, revisionDate)}
    </p>
    <article class="card" lang="${translation ? 'en' : 'ja'}">
      ${paragraphs.map(paragraph => html`<p class="legal">${paragraph}</p>`)}
    </article>
  `;
  return sendCityPage(db, reply, name, content);
}

export function registerLegalPages(
  app: FastifyInstance,
  {db}: ServerContext,
): void {
  addRoute(
    app,
    pageRoutes.getTerms,
    ({reply}) => sendLegalPage(db, reply, 'terms'),
    buildErrorPageOptions('terms'),
  );
  addRoute(
    app,
    pageRoutes.getPrivacy,
    ({reply}) => sendLegalPage(db, reply, 'privacy'),
    buildErrorPageOptions('privacy'),
  );
}
