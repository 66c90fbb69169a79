import { getBookTexts } from '../domain/register/fieldText';
import { REGISTER_STYLES } from '../domain/register/registerHtml';
import {
  formatVolumeTitle,
  listVolumeFacts,
  type RegisterHeading,
  type Volume,
} from '../domain/register/volumes';
import type { Html } from '../domain/text/html';
import { renderParagraph } from './frame/blocks';
import type { Letter } from './frame/page';

export function buildRegisterVolume(heading: RegisterHeading, volume: Volume<Html>): Letter {
  return {
    title: formatVolumeTitle(heading, volume),
    recipient: null,
    references: listVolumeFacts(heading, volume),
    body: [
      REGISTER_STYLES,
      renderParagraph(getBookTexts(heading.language).basis, 'small muted'),
      volume.parts,
    ],
  };
}
