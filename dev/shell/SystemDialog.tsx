import type { ReactElement, ReactNode } from 'react';
import { createObservableValue } from '../../src/concurrency/observableValue';
import { usePreviewState } from './previewState';

interface DialogRequest {
  title: string;
  content: ReactNode;
  /** Without it, the dialog can only be closed. */
  confirmLabel?: string;
}

interface QueuedDialog extends DialogRequest {
  id: string;
  resolve(isConfirmed: boolean): void;
}

const dialogQueue = createObservableValue<QueuedDialog[]>([]);

/** Shows what the phone's system or another app would show. Resolves to true if confirmed. */
export function showSystemDialog(request: DialogRequest): Promise<boolean> {
  return new Promise((resolve) => {
    const dialog = { ...request, id: crypto.randomUUID(), resolve };
    dialogQueue.setValue([...dialogQueue.getValue(), dialog]);
  });
}

function openModal(element: HTMLDialogElement | null): void {
  element?.showModal();
}

export function SystemDialog(): ReactElement | null {
  const [dialog, ...remainingDialogs] = usePreviewState(dialogQueue);
  if (!dialog) return null;

  const closeDialog = (isConfirmed: boolean): void => {
    dialogQueue.setValue(remainingDialogs);
    dialog.resolve(isConfirmed);
  };

  return (
    <dialog
      key={dialog.id}
      ref={openModal}
      aria-label={dialog.title}
      onClose={() => closeDialog(false)}
    >
      <h2>{dialog.title}</h2>
      {dialog.content}
      <footer>
        <button onClick={() => closeDialog(false)}>Close</button>
        {dialog.confirmLabel && (
          <button onClick={() => closeDialog(true)}>{dialog.confirmLabel}</button>
        )}
      </footer>
    </dialog>
  );
}
