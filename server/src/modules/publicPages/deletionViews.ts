import type {Language} from '@michikusa/core/contract/fields';
import {PAGE_PATHS, pageRoutes} from './contract';
import {html, type Html} from './html';
import {buildPageUrl} from './layout';
import {PAGE_TEXTS, type PageErrorCode} from './texts';

interface FormState {
  language: Language;
  contact?: string;
  code?: string;
  isConfirmed?: boolean;
  errorCode?: PageErrorCode;
}

function renderList(heading: string, items: string[]): Html {
  return html`
    <h2>${heading}</h2>
    <ul>
      ${items.map(item => html`<li>${item}</li>`)}
    </ul>
  `;
}

function renderError({language, errorCode}: FormState): Html {
  const message = errorCode && PAGE_TEXTS[language].errors[errorCode];
  return html`<p id="error" class="error" role="alert">${message}</p>`;
}

function renderRestartLink(language: Language): Html {
  return html`
    <a
      class="button"
      href="${buildPageUrl(PAGE_PATHS.accountDeletion, language)}"
    >
      ${PAGE_TEXTS[language].deletion.restart}
    </a>
  `;
}

export function renderContactForm(
  state: FormState,
  isSmsOffered: boolean,
): Html {
  const {language, contact, errorCode} = state;
  const texts = PAGE_TEXTS[language].deletion;
  return html`
    <p>${texts.introduction}</p>
    <section class="card">
      ${renderList(texts.removedHeading, texts.removedItems)}
      <p class="note">${texts.donationReminder}</p>
      ${renderList(texts.keptHeading, texts.keptItems)}
    </section>
    <form
      class="card"
      method="post"
      action="${buildPageUrl(pageRoutes.requestDeletionCode.path, language)}"
    >
      <h2>${texts.contactHeading}</h2>
      <div class="field">
        <label for="contact">
          ${isSmsOffered ? texts.mailOrPhoneLabel : texts.mailLabel}
        </label>
        <input
          id="contact"
          name="contact"
          value="${contact}"
          inputmode="email"
          autocomplete="username"
          autocapitalize="none"
          maxlength="254"
          required
          aria-describedby="error"
          ${errorCode && html`aria-invalid="true" autofocus`}
        />
        ${renderError(state)}
      </div>
      <button class="button filled">${texts.sendCode}</button>
    </form>
  `;
}

export function renderCodeForm(state: FormState & {contact: string}): Html {
  const {language, contact, code, isConfirmed, errorCode} = state;
  const texts = PAGE_TEXTS[language].deletion;
  return html`
    <form
      class="card"
      method="post"
      action="${buildPageUrl(pageRoutes.confirmDeletion.path, language)}"
    >
      <h2>${texts.codeHeading}</h2>
      <p>${texts.formatCodeSent(contact)}</p>
      <input type="hidden" name="contact" value="${contact}" />
      <div class="field">
        <label for="code">${texts.codeLabel}</label>
        <input
          id="code"
          name="code"
          value="${code}"
          inputmode="numeric"
          autocomplete="one-time-code"
          maxlength="32"
          required
          aria-describedby="error"
          ${errorCode === 'invalid_sign_in_code' && html`aria-invalid="true" autofocus`}
        />
        ${renderError(state)}
      </div>
      <label class="checkbox">
        <input
          type="checkbox"
          name="isConfirmed"
          required
          ${isConfirmed && html`checked`}
        />
        ${texts.confirmationLabel}
      </label>
      <button class="button danger">${texts.deleteAccount}</button>
      ${renderRestartLink(language)}
    </form>
  `;
}

export function renderDeletionResult(
  language: Language,
  hadAccount: boolean,
): Html {
  const texts = PAGE_TEXTS[language].deletion;
  return html`
    <section class="card">
      <h2>${hadAccount ? texts.deletedHeading : texts.noAccountHeading}</h2>
      <p>${hadAccount ? texts.deletedText : texts.noAccountText}</p>
      ${!hadAccount && renderRestartLink(language)}
    </section>
  `;
}
