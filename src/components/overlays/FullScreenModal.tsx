import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Backdrop } from '../screen/Backdrop';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { OverlayHost } from './OverlayHost';

export function FullScreenModal({ children, ...props }: ModalWindowProps): ReactElement {
  return (
    <ModalWindow {...props}>
      <Backdrop />
      {/* On iOS a `SafeAreaView` follows the insets only of a provider in its own window. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      <OverlayHost />
    </ModalWindow>
  );
}
