import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { Tone } from '../../theme';
import type { IconComponent } from '../icons/Icon';
import { ModalTimingProvider } from './modalTiming';

export interface DialogChoice {
  label: string;
  detail?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
}

interface DialogRequest {
  kind: 'confirmation' | 'menu';
  title: string;
  message?: string;
  choices: readonly DialogChoice[];
  cancelLabel?: string;
}

export interface OpenDialog extends DialogRequest {
  id: number;
  /** Removes the dialog and resolves its request. `choiceIndex` is null if it was cancelled. */
  resolveChoice(choiceIndex: number | null): void;
}

export interface ToastMessage {
  text: string;
  tone: Tone;
}

interface OverlayState {
  dialog?: OpenDialog;
  toast?: ToastMessage;
  topHostId?: string;
}

interface OverlayActions {
  openDialog(request: DialogRequest): Promise<number | null>;
  setToast(toast: ToastMessage | undefined): void;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

export const OverlayStateContext = createContext<OverlayState>({});
const OverlayActionsContext = createContext<OverlayActions | null>(null);

export function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayActionsContext);
  if (!actions) throw new Error('useOverlayActions was called outside UiProvider');
  return actions;
}

export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<OpenDialog>();
  const [toast, setToast] = useState<ToastMessage>();
  const [hostIds, setHostIds] = useState<string[]>([]);

  const [actions] = useState((): OverlayActions => {
    let latestDialog: OpenDialog | undefined;
    return {
      setToast,
      openDialog: (request) =>
        new Promise((resolve) => {
          // A double tap opens two dialogs. Cancelling the first runs the action once.
          latestDialog?.resolveChoice(null);
          const id = (latestDialog?.id ?? 0) + 1;
          latestDialog = {
            ...request,
            id,
            resolveChoice: (choiceIndex) => {
              setDialog((shown) => (shown?.id === id ? undefined : shown));
              resolve(choiceIndex);
            },
          };
          setDialog(latestDialog);
        }),
      registerHost: (hostId) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    };
  });
  const state = useMemo(
    () => ({ dialog, toast, topHostId: hostIds.at(-1) }),
    [dialog, toast, hostIds],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>
        <ModalTimingProvider>{children}</ModalTimingProvider>
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
