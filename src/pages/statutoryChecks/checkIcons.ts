import SearchStatus from 'iconsax-react-nativejs/dist/cjs/SearchStatus';
import ShieldSearch from 'iconsax-react-nativejs/dist/cjs/ShieldSearch';
import Verify from 'iconsax-react-nativejs/dist/cjs/Verify';
import type { IconComponent } from '../../components';
import type { CheckKind } from '../../domain/entities/statutoryCheck';

export const CHECK_ICONS: Record<CheckKind, IconComponent> = {
  survey: SearchStatus,
  acceptance: Verify,
  causeCheck: ShieldSearch,
};
