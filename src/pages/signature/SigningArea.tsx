import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components';
import type { Point } from '../../domain/drawing/geometry';
import { fitStrokes } from '../../domain/drawing/signaturePath';
import { buildStrokePath } from '../../domain/drawing/strokePath';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii, spacing, useTheme } from '../../theme';

const STROKE_WIDTH = 3;

interface SigningAreaProps {
  strokes: Point[][];
  onChange(strokes: Point[][]): void;
}

/** Draws the finished strokes itself, so that they survive turning the device. */
export function SigningArea({ strokes, onChange }: SigningAreaProps): ReactElement {
  const { t } = useTranslation('signature');
  const styles = useStyles();
  const { colors } = useTheme();
  const { SignaturePad } = usePlatform();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [strokesBeforeResize, setStrokesBeforeResize] = useState<Point[][]>([]);

  function resizeArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || (layout.width === size.width && layout.height === size.height))
      return;
    setSize({ width: layout.width, height: layout.height });
    const fittedStrokes = fitStrokes(strokes, layout, 1);
    setStrokesBeforeResize(fittedStrokes);
    onChange(fittedStrokes);
  }

  return (
    <View role="img" aria-label={t('pad')} style={styles.area} onLayout={resizeArea}>
      <View style={styles.baseline}>
        <Text variant="detail" color="secondaryText">
          {t('signHere')}
        </Text>
      </View>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={strokes.map(buildStrokePath).join('')}
          fill="none"
          stroke={colors.text}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {size.width > 0 && (
        <SignaturePad
          key={`${size.width}x${size.height}`}
          inkColor={colors.text}
          strokeWidth={STROKE_WIDTH}
          onChange={(newStrokes) => onChange([...strokesBeforeResize, ...newStrokes])}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: {
    flex: 1,
    minHeight: 140,
    borderRadius: radii.summary,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  baseline: {
    position: 'absolute',
    top: '68%',
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.secondaryText,
  },
}));
