import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { CheckIcon, CloseIcon } from '../icons/customIcons';
import { Icon } from '../icons/Icon';
import { getProgressAccessibility } from './progress';

interface RailStop {
  key: string;
  state: 'done' | 'missed' | 'current' | 'upcoming';
}

const MAX_STOP_SIZE = 22;
const MIN_SIZE_WITH_ICON = 12;

function isVisited({ state }: RailStop): boolean {
  return state === 'done' || state === 'missed';
}

/** The stops shrink until the whole day fits the width. */
export function ProgressRail({
  stops,
  label,
}: {
  stops: readonly RailStop[];
  label: string;
}): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const stopSize = Math.min(MAX_STOP_SIZE, Math.floor((width * 0.75) / stops.length));
  const progress = stops.filter(isVisited).length / stops.length;

  return (
    <View
      {...getProgressAccessibility(progress, label)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.rail}
    >
      {stops.map((stop, index) => {
        const size = stop.state === 'current' ? MAX_STOP_SIZE : stopSize;
        return (
          <Fragment key={stop.key}>
            {index > 0 && <View style={[styles.line, stop.state !== 'upcoming' && styles.done]} />}
            <View style={[styles.stop, styles[stop.state], { width: size, height: size }]}>
              {isVisited(stop) && size >= MIN_SIZE_WITH_ICON && (
                <Icon
                  icon={stop.state === 'done' ? CheckIcon : CloseIcon}
                  size={size * 0.7}
                  color="card"
                  isBold
                />
              )}
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: { height: MAX_STOP_SIZE, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.track },
  stop: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  done: { backgroundColor: colors.good },
  missed: { backgroundColor: colors.bad },
  current: { borderWidth: 6, borderColor: colors.accent, backgroundColor: colors.card },
  upcoming: { backgroundColor: colors.track },
}));
