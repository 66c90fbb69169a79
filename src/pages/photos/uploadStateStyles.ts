import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import { createIcon, type IconComponent } from '../../components';
import type { UploadState } from '../../database/queries/photos';
import type { Tone } from '../../theme';

const CLOUD_PATH = 'M6.5 20a5 5 0 0 1-.9-9.9 6.5 6.5 0 0 1 12.8 0 5 5 0 0 1-.9 9.9Z';

export const UPLOAD_STATE_STYLES: Record<UploadState, { icon: IconComponent; tone: Tone }> = {
  uploaded: { icon: createIcon(`${CLOUD_PATH}M8.5 13.5 11 16l4.5-5`, 1.8), tone: 'good' },
  waiting: { icon: createIcon(`${CLOUD_PATH}M12 16.5V10M9 13l3-3 3 3`, 1.8), tone: 'warning' },
  failed: { icon: Danger, tone: 'bad' },
};
