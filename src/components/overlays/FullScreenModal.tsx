import type { ReactElement } from 'react';
import { Backdrop } from '../screen/Backdrop';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { OverlayHost } from './OverlayHost';

export function FullScreenModal({ children, ...props }: ModalWindowProps): ReactElement {
  return (
    <ModalWindow {...props}>
      <Backdrop />
      {children}
      <OverlayHost />
    </ModalWindow>
  );
}
