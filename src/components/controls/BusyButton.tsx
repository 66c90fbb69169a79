import type { ReactElement } from 'react';
import { useBusyAction } from '../feedback/useAction';
import { Button, type ButtonProps } from './Button';

/** Is busy while `onPress` runs, without rendering the form around it again. */
export function BusyButton({ onPress, ...props }: Omit<ButtonProps, 'isBusy'>): ReactElement {
  const [runAction, isBusy] = useBusyAction(onPress);
  return <Button {...props} isBusy={isBusy} onPress={runAction} />;
}
