import { useCallback } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import type { Action } from '../types';
import { useOverlays, type DialogChoice } from './overlayContext';
import { useToast } from './useToast';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { openDialog } = useOverlays();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...texts }) => {
      const choices = [{ label: confirmLabel, isDestructive }];
      return (await openDialog({ ...texts, kind: 'confirmation', choices })) !== null;
    },
    [openDialog],
  );
}

export function useConfirmDeletion(): (
  texts: Pick<Confirmation, 'title' | 'message'>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (texts) => confirm({ ...texts, confirmLabel: t('delete'), isDestructive: true });
}

export type SheetAction = Action & DialogChoice;

interface ActionMenu {
  title: string;
  message?: string;
  actions: readonly SheetAction[];
}

/** The chosen action runs after the sheet has closed. Its failure is shown as a toast. */
export function useActionSheet(): (menu: ActionMenu) => Promise<void> {
  const { openDialog } = useOverlays();
  const { showError } = useToast();
  return useCallback(
    async ({ actions, ...texts }) => {
      const choiceIndex = await openDialog({ ...texts, kind: 'menu', choices: actions });
      try {
        if (choiceIndex !== null) await actions[choiceIndex]?.onPress();
      } catch (error) {
        showError(error);
      }
    },
    [openDialog, showError],
  );
}
