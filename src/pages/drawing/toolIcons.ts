import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Eraser from 'iconsax-react-nativejs/dist/cjs/Eraser';
import { createIcon, type IconComponent } from '../../components';
import type { Stamp } from '../../domain/drawing/marks';
import type { Tool, Weight } from '../../domain/drawing/tools';
import { STAMP_PATHS } from './ink';

export const UndoIcon = createIcon('M8 5 4 9l4 4M4 9h11a5 5 0 0 1 0 10H9');
export const RedoIcon = createIcon('m16 5 4 4-4 4M20 9H9a5 5 0 0 0 0 10h6');
export const MirrorIcon = createIcon('M12 3v18M8.5 7v11h-6ZM15.5 7v11h6Z');

export const TOOL_ICONS: Record<Tool, IconComponent> = {
  pen: Edit2,
  line: createIcon(
    'M6.5 17.5l11-11M5 21a2 2 0 1 0 0-4 2 2 0 0 0 0 4ZM19 7a2 2 0 1 0 0-4 2 2 0 0 0 0 4Z',
  ),
  arrow: createIcon('M5 19 19 5M9.5 5H19v9.5'),
  text: createIcon('M5 7V4h14v3M12 4v16M9 20h6'),
  stamp: createIcon(
    'M5 21.5h14M4 18v-2a3 3 0 0 1 3-3h3V9.2a3.6 3.6 0 1 1 4 0V13h3a3 3 0 0 1 3 3v2Z',
  ),
  eraser: Eraser,
  move: createIcon('M12 2v20M2 12h20M9 5l3-3 3 3M9 19l3 3 3-3M5 9l-3 3 3 3M19 9l3 3-3 3'),
};

export const STAMP_ICONS: Record<Stamp, IconComponent> = {
  chimney: createIcon(STAMP_PATHS.chimney),
  roofWindow: createIcon(STAMP_PATHS.roofWindow),
  hatch: createIcon(STAMP_PATHS.hatch),
  northArrow: createIcon(STAMP_PATHS.northArrow),
};

const WEIGHT_PATH = 'M6 12h12';

export const WEIGHT_ICONS: Record<Weight, IconComponent> = {
  thin: createIcon(WEIGHT_PATH, 1.5),
  medium: createIcon(WEIGHT_PATH, 4),
  thick: createIcon(WEIGHT_PATH, 8),
};
