import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SurfaceContext } from '../layout/surface';
import { ColumnWidthContext, PaneContext } from '../layout/useLayout';
import { useIsPresented } from './modalTiming';

export interface ModalWindowProps {
  isVisible: boolean;
  label: string;
  onClose(): void;
  /** iOS only: called when the modal has left the screen. */
  onDismiss?(): void;
  children?: ReactNode;
}

/** A window of its own, which inherits no layout from the screen that opens it. */
export function ModalWindow({
  isVisible,
  label,
  onClose,
  onDismiss,
  children,
}: ModalWindowProps): ReactElement {
  const isPresented = useIsPresented(isVisible);
  return (
    <Modal
      visible={isPresented}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose()}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView>
        <BottomTabBarHeightContext value={undefined}>
          <PaneContext value={null}>
            <ColumnWidthContext value={null}>
              <SurfaceContext value="page">{children}</SurfaceContext>
            </ColumnWidthContext>
          </PaneContext>
        </BottomTabBarHeightContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
