import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createObservableValue, type ObservableValue } from '../../concurrency/observableValue';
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
  /** The topmost comes last. */
  hostIds: string[];
}

interface Overlays {
  state: ObservableValue<OverlayState>;
  openDialog(request: DialogRequest): Promise<number | null>;
  setToast(toast: ToastMessage | undefined): void;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

function createOverlays(): Overlays {
  const state = createObservableValue<OverlayState>({ hostIds: [] });
  let lastDialogId = 0;

  function changeState(changes: Partial<OverlayState>): void {
    state.setValue({ ...state.getValue(), ...changes });
  }

  return {
    state,
    setToast: (toast) => changeState({ toast }),
    openDialog: (request) =>
      new Promise((resolve) => {
        // A double tap opens two dialogs. Cancelling the first runs the action once.
        state.getValue().dialog?.resolveChoice(null);
        const id = ++lastDialogId;
        function resolveChoice(choiceIndex: number | null): void {
          if (state.getValue().dialog?.id === id) changeState({ dialog: undefined });
          resolve(choiceIndex);
        }
        changeState({ dialog: { ...request, id, resolveChoice } });
      }),
    registerHost(hostId) {
      changeState({ hostIds: [...state.getValue().hostIds, hostId] });
      return () => changeState({ hostIds: state.getValue().hostIds.filter((id) => id !== hostId) });
    },
  };
}

const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) throw new Error('useOverlays was called outside UiProvider');
  return overlays;
}

export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [overlays] = useState(createOverlays);
  return (
    <OverlaysContext value={overlays}>
      <ModalTimingProvider>{children}</ModalTimingProvider>
    </OverlaysContext>
  );
}
