import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, type IconComponent } from '../../components';
import { STAMPS, type InkColor } from '../../domain/drawing/marks';
import { WEIGHTS, type Tool, type ToolSettings } from '../../domain/drawing/tools';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { INK_VALUES } from './ink';
import { OptionGroup } from './OptionGroup';
import { STAMP_ICONS, TOOL_ICONS, WEIGHT_ICONS } from './toolIcons';

/** Seven buttons and a gap. On a phone 320 wide, this reaches into the screen's padding. */
const MIN_ROW_WIDTH = 7 * sizes.touchTarget + spacing.xs;

export interface Toolset {
  tools: readonly Tool[];
  /** The first one is preselected. */
  colors: readonly [InkColor, ...InkColor[]];
}

interface DrawingToolbarProps {
  toolset: Toolset;
  settings: ToolSettings;
  onChange(settings: ToolSettings): void;
  /** Buttons after the tools. */
  commands?: ReactNode;
  /** The last row. */
  children: ReactNode;
}

function renderIcon(icon: IconComponent, isSelected: boolean): ReactElement {
  return <Icon icon={icon} size={22} color={isSelected ? 'accentText' : 'text'} />;
}

/** Three rows on a phone, which share a line where the screen is wide enough. */
export function DrawingToolbar({
  toolset,
  settings,
  onChange,
  commands,
  children,
}: DrawingToolbarProps): ReactElement {
  const { t } = useTranslation('drawing');
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.toolbar}>
      <Row gap="xs" style={styles.row}>
        {settings.tool === 'stamp' ? (
          <OptionGroup
            label={t('tools.stamp')}
            values={STAMPS}
            selectedValue={settings.stamp}
            getLabel={(stamp) => t(`stamps.${stamp}`)}
            renderSymbol={(stamp, isSelected) => renderIcon(STAMP_ICONS[stamp], isSelected)}
            onSelect={(stamp) => onChange({ ...settings, stamp })}
          />
        ) : (
          <OptionGroup
            label={t('color')}
            values={toolset.colors}
            selectedValue={settings.color}
            getLabel={(color) => t(`colors.${color}`)}
            renderSymbol={(color) => (
              <View style={[styles.swatch, { backgroundColor: INK_VALUES[color] }]} />
            )}
            onSelect={(color) => onChange({ ...settings, color })}
          />
        )}
        <OptionGroup
          label={t('weight')}
          values={WEIGHTS}
          selectedValue={settings.weight}
          getLabel={(weight) => t(`weights.${weight}`)}
          renderSymbol={(weight, isSelected) => renderIcon(WEIGHT_ICONS[weight], isSelected)}
          onSelect={(weight) => onChange({ ...settings, weight })}
        />
      </Row>
      <Row gap="xs" style={styles.row}>
        <OptionGroup
          label={t('tool')}
          values={toolset.tools}
          selectedValue={settings.tool}
          getLabel={(tool) => t(`tools.${tool}`)}
          renderSymbol={(tool, isSelected) => renderIcon(TOOL_ICONS[tool], isSelected)}
          onSelect={(tool) => onChange({ ...settings, tool })}
        />
        {commands ? <View style={styles.commands}>{commands}</View> : null}
      </Row>
      <Row style={styles.row}>{children}</Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { width: '100%', minWidth: MIN_ROW_WIDTH, alignSelf: 'center' },
  row: { flexGrow: 1, flexBasis: MIN_ROW_WIDTH },
  commands: { flexGrow: 2, flexDirection: 'row', justifyContent: 'space-around' },
  swatch: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
