import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import type { Action } from '../types';
import { Card } from './Card';
import { flattenChildren } from './flattenChildren';
import { FormGrid } from './Grid';
import { SectionHeading } from './SectionHeading';
import { Stack } from './Stack';
import { SurfaceContext } from './surface';

interface SectionProps {
  title?: string;
  action?: Action;
  hint?: string;
  children?: ReactNode;
}

export function Section({ children, ...props }: SectionProps): ReactElement {
  return <SectionFrame {...props}>{children ? <Stack>{children}</Stack> : null}</SectionFrame>;
}

/** Puts the heading above one child, and the hint below it. */
function SectionFrame({ title, action, hint, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title ? (
        <View style={styles.header}>
          <SectionHeading title={title} />
          {action && (
            <Touchable onPress={action.onPress} style={styles.action}>
              {action.icon && <Icon icon={action.icon} size={18} color="accentText" />}
              <Text variant="label" color="accentText" style={styles.shrinking}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      ) : null}
      {children}
      {hint ? (
        <Text variant="detail" color="secondaryText" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function MenuSection({ children, ...props }: SectionProps): ReactElement {
  const styles = useStyles();
  const isOnCard = useContext(SurfaceContext) === 'card';
  return (
    <SectionFrame {...props}>
      <Card isPadded={false} style={isOnCard ? styles.menuOnCard : styles.menu}>
        {flattenChildren(children).map(({ key, child }) => (
          <View key={key} style={styles.menuItem}>
            {child}
          </View>
        ))}
      </Card>
    </SectionFrame>
  );
}

export function FormSection({ children, ...props }: SectionProps): ReactElement {
  return (
    <SectionFrame {...props}>
      <Card>
        <FormGrid>{children}</FormGrid>
      </Card>
    </SectionFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  shrinking: { flexShrink: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  hint: { paddingHorizontal: spacing.xs },
  menu: { paddingHorizontal: spacing.lg },
  menuOnCard: { paddingHorizontal: spacing.xs, borderRadius: 0 },
  // The margin moves the first border out of the card and collapses those of empty items.
  menuItem: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
