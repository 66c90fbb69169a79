import Svg, { Path } from 'react-native-svg';
import type { GlyphProps, IconComponent } from './Icon';

/** Draws `path` in Iconsax's style: a 24-point grid and round strokes of 1.5. */
export function createIcon(path: string, strokeWidth = 1.5): IconComponent {
  return function Glyph({ size, color, variant, ...svgProps }: GlyphProps) {
    return (
      <Svg {...svgProps} width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={path}
          stroke={color}
          strokeWidth={variant === 'Bold' ? strokeWidth * 1.5 : strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const CheckIcon = createIcon('M5 12.5l4.6 4.5L19 7.5', 1.8);

export const CloseIcon = createIcon('M6.5 6.5l11 11M17.5 6.5l-11 11', 1.8);

export const FlameIcon = createIcon(
  'M12 22c-4.2 0-7.3-3-7.3-7 0-2.4 1-4.3 2.5-6 .4 1 1 1.7 1.8 2.1C9 7.4 10.4 4.2 13.2 2c.3 4.7 6.1 7 6.1 13 0 4-3.1 7-7.3 7Zm0 0c-1.8 0-3-1.3-3-3 0-1.9 1.5-3.1 3-4.6 1.5 1.5 3 2.7 3 4.6 0 1.7-1.2 3-3 3Z',
);

export const ChimneyIcon = createIcon(
  'M6.5 8h11a1 1 0 0 1 1 1v1.5a1 1 0 0 1-1 1h-11a1 1 0 0 1-1-1V9a1 1 0 0 1 1-1ZM7 11.5V22M17 11.5V22M3 22h18M7 16.7h10M13.5 11.5v5.2M10.5 16.7V22M10 5.3c0-3.3 5 0 5-3.3',
);

export const PipeIcon = createIcon(
  'M5 19v-5a9 9 0 0 1 9-9h5M12 19v-4.5a2.5 2.5 0 0 1 2.5-2.5H19M7.7 7.7l5 5M4.5 19h8a1 1 0 0 1 1 1v1a1 1 0 0 1-1 1h-8a1 1 0 0 1-1-1v-1a1 1 0 0 1 1-1ZM19 4.5v8a1 1 0 0 0 1 1h1a1 1 0 0 0 1-1v-8a1 1 0 0 0-1-1h-1a1 1 0 0 0-1 1Z',
);

export const DetectorIcon = createIcon(
  'M2 4h20M4 4v2.5A2.5 2.5 0 0 0 6.5 9h11A2.5 2.5 0 0 0 20 6.5V4M7.5 9l.6 1.9A2.3 2.3 0 0 0 10.3 12.5h3.4a2.3 2.3 0 0 0 2.2-1.6l.6-1.9M9 16c1.8 1.1 4.2 1.1 6 0M6.5 19.2c3.3 2.3 7.7 2.3 11 0',
);

/** Iconsax's `InfoCircle` shows an exclamation mark, which reads as a warning. */
export const InfoIcon = createIcon('M12 22a10 10 0 1 0 0-20 10 10 0 0 0 0 20ZM12 11v5.5M12 7.5v.4');
