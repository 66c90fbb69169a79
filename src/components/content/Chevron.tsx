import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactElement } from 'react';
import { Icon } from '../icons/Icon';

export function Chevron(): ReactElement {
  return <Icon icon={ArrowRight2} size={16} color="outline" />;
}
