import { DOCUMENT_LANGUAGES, type DocumentLanguage } from '../../src/domain/entities/district';
import { getNoticeLocale } from '../../src/domain/notices/noticeText';
import { html, type Content } from '../../src/domain/text/html';

export const STYLE_SHEET_NAME = 'style.css';

type PageError = 'unknownLink' | 'tooManyRequests' | 'failed';

/** All URLs are relative, because a proxy may serve the server under a path. */
export function renderDocument(language: DocumentLanguage, title: string, body: Content): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="stylesheet" href="${STYLE_SHEET_NAME}" />
        <link rel="icon" href="data:," />
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}

/** In every language, since no firm is known. */
export function renderErrorPage(error: PageError): string {
  const sections = DOCUMENT_LANGUAGES.map((language) => {
    const { t } = getNoticeLocale(language);
    const title = t(`page.errors.${error}.title`);
    return html`<section lang="${language}">
      ${language === 'de' ? html`<h1>${title}</h1>` : html`<h2>${title}</h2>`}
      <p>${t(`page.errors.${error}.message`)}</p>
    </section>`;
  });
  const title = getNoticeLocale('de').t(`page.errors.${error}.title`);
  return renderDocument('de', title, html`<main>${sections}</main>`);
}
