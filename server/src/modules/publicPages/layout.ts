import {HUE_RAMPS, NEUTRAL_COLORS} from '@michikusa/core/brand/palette';
import type {Language} from '@michikusa/core/contract/fields';
import type {getCitySettings} from '../city/queries';
import {PAGE_NAMES, PAGE_PATHS, pageRoutes, type PageName} from './contract';
import {html, type Html} from './html';
import {PAGE_TEXTS} from './texts';

type CitySettings = Awaited<ReturnType<typeof getCitySettings>>;

export interface Page {
  name: PageName;
  language: Language;
  /** Null on the error page, which must render without the database. */
  city: CitySettings | null;
  content: Html;
}

const INK_COLOR = NEUTRAL_COLORS.ink.DEFAULT;

const LOGO = html`<svg
  xmlns="http://www.w3.org/2000/svg"
  viewBox="0 0 64 64"
  width="48"
  height="48"
  aria-hidden="true"
>
  <rect width="64" height="64" rx="18" fill="${HUE_RAMPS.lime[500]}" />
  <path
    d="M15 51h22a6 6 0 0 0 0-12h-1a4 4 0 0 1-4-4v-7"
    fill="none"
    stroke="${INK_COLOR}"
    stroke-width="5"
    stroke-linecap="round"
  />
  <path
    d="M32 30C22 31 16 25 16 16c10-1 16 5 16 14z"
    fill="${NEUTRAL_COLORS.surface.DEFAULT}"
  />
  <path d="M30 30c-1-12 6-19 18-19 1 12-6 19-18 19z" fill="${INK_COLOR}" />
</svg>`;

export function buildPageUrl(path: string, language: Language): string {
  return `${path}?lang=${language}`;
}

function renderHeader({name, language, city}: Page): Html {
  const otherLanguage = language === 'ja' ? 'en' : 'ja';
  const cityName =
    language === 'en' ? (city?.nameEn ?? city?.name) : city?.name;
  return html`<header>
    ${LOGO}
    <div>
      <strong>${PAGE_TEXTS[language].productName}</strong>
      <p class="secondary">${cityName}</p>
    </div>
    <a
      class="button"
      lang="${otherLanguage}"
      href="${buildPageUrl(PAGE_PATHS[name], otherLanguage)}"
    >
      ${PAGE_TEXTS[otherLanguage].languageName}
    </a>
  </header>`;
}

function renderNavigation({name: currentName, language}: Page): Html {
  const links = PAGE_NAMES.filter(name => name !== currentName).map(
    name => html`
      <a class="button" href="${buildPageUrl(PAGE_PATHS[name], language)}">
        ${PAGE_TEXTS[language].titles[name]}
      </a>
    `,
  );
  return html`<nav>${links}</nav>`;
}

function renderCityContact(city: CitySettings, language: Language): Html {
  const {
    contactDepartment,
    contactHours,
    contactPhone: phone,
    contactEmail: email,
  } = city;
  return html`<address class="secondary">
    <strong>${PAGE_TEXTS[language].inquiries}</strong>
    <p lang="ja">${contactDepartment}</p>
    ${contactHours && html`<p lang="ja">${contactHours}</p>`}
    ${phone && html`<p><a href="tel:${phone}">${phone}</a></p>`}
    ${email && html`<p><a href="mailto:${email}">${email}</a></p>`}
  </address>`;
}

export function renderPage(page: Page): Html {
  const {name, language, city, content} = page;
  const {productName, titles} = PAGE_TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${titles[name]} | ${productName}</title>
        <link
          rel="icon"
          href="data:image/svg+xml,${encodeURIComponent(LOGO.markup)}"
        />
        <link rel="stylesheet" href="${pageRoutes.getStylesheet.path}" />
      </head>
      <body>
        ${renderHeader(page)}
        <main>
          <h1>${titles[name]}</h1>
          ${content}
        </main>
        <footer>
          ${renderNavigation(page)} ${city && renderCityContact(city, language)}
        </footer>
      </body>
    </html>`;
}
