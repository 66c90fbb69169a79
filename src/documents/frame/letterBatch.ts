import { html } from '../../domain/text/html';
import { BLANK_PAGE } from './blocks';
import { renderLetterContent, renderPage, type Letter, type Letterhead } from './page';

export interface HeadedLetter {
  letterhead: Letterhead;
  letter: Letter;
}

const TRANSPARENT_PIXEL =
  'data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';

/**
 * The HTML of one print job. It holds the logo once, however many letters show it. A blank page
 * separates the letters, or a duplex printer would put one customer's on the back of another's.
 */
export function renderLetterBatch(
  { language, logoDataUri }: Letterhead,
  title: string,
  letters: readonly HeadedLetter[],
): string {
  return renderPage(language, title, [
    logoDataUri &&
      html`<style>
        .letterhead img {
          content: url('${logoDataUri}');
        }
      </style>`,
    letters.map(({ letterhead, letter }, index) => [
      index > 0 && BLANK_PAGE,
      renderLetterContent({ ...letterhead, logoDataUri: logoDataUri && TRANSPARENT_PIXEL }, letter),
    ]),
  ]);
}
