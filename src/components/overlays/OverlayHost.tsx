import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { Dialog } from './Dialog';
import { useOverlays } from './overlayContext';
import { ToastView } from './ToastView';

/**
 * The root and every modal mount a host, and the topmost shows the toast and the dialog: a modal
 * covers the root, and iOS presents a second modal only from within the first.
 */
export function OverlayHost({ isRoot }: { isRoot?: boolean }): ReactElement | null {
  const hostId = useId();
  const { state, registerHost } = useOverlays();
  const { dialog, toast, hostIds } = useSyncExternalStore(state.subscribe, state.getValue);
  // Android hides a mounted modal while another screen, opened by a notification, covers its own.
  const isHidden = !useIsScreenFocused() && Platform.OS === 'android';
  useEffect(
    () => (isRoot || isHidden ? undefined : registerHost(hostId)),
    [isRoot, isHidden, registerHost, hostId],
  );

  const isTopmost = hostIds.length === 0 ? isRoot : hostIds.at(-1) === hostId;
  if (!isTopmost) return null;
  return (
    <>
      {dialog && <Dialog key={dialog.id} dialog={dialog} />}
      {toast && <ToastView toast={toast} />}
    </>
  );
}
