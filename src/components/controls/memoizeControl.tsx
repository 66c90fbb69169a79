import { memo, type ComponentType, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

interface ControlProps {
  onPress?(): unknown;
}

/** Like `memo`, but a new `onPress` causes no render, so that callers can pass an inline function. */
export function memoizeControl<Props extends ControlProps>(
  Control: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const MemoizedControl = memo(Control) as ComponentType<Props>;
  return function ControlWithStableHandler(props) {
    const handlePress = useLatestCallback(() => props.onPress?.());
    return <MemoizedControl {...props} onPress={props.onPress && handlePress} />;
  };
}
