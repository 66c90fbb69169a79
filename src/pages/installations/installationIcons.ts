import Wind from 'iconsax-react-nativejs/dist/cjs/Wind';
import { ChimneyIcon, FlameIcon, PipeIcon, type IconComponent } from '../../components';
import type { InstallationKind } from '../../domain/entities/installation';

export const INSTALLATION_ICONS: Record<InstallationKind, IconComponent> = {
  fireplace: FlameIcon,
  chimney: ChimneyIcon,
  connector: PipeIcon,
  combustionAir: Wind,
};
