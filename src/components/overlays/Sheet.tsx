import type { ReactElement } from 'react';
import { ModalWindow } from './ModalWindow';
import { OverlayHost } from './OverlayHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export function Sheet({
  isVisible,
  ...panel
}: SheetPanelProps & { isVisible: boolean }): ReactElement {
  return (
    <ModalWindow isVisible={isVisible} label={panel.title} onClose={panel.onClose}>
      <SheetPanel {...panel} />
      <OverlayHost />
    </ModalWindow>
  );
}
