import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { Tone } from '../../theme';
import { InfoIcon } from '../icons/customIcons';
import type { IconComponent } from '../icons/Icon';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: InfoIcon,
  accent: InfoIcon,
  good: TickCircle,
  warning: Danger,
  bad: Warning2,
};
