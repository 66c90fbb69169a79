import { useEffect, useState } from 'react';
import { useToast } from '../../components';
import type { Database } from '../../database/schema';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { listDraftKeys, type FormDraft } from '../../services/drafts/formDraft';

const MAX_UNDO_STEPS = 100;

export interface HistoryControls {
  canUndo: boolean;
  canRedo: boolean;
  undoEdit(): void;
  redoEdit(): void;
  /** True for unsaved work from an earlier visit, until it is edited, kept or discarded. */
  isRestored: boolean;
  keepEdits(): void;
  /** Returns to the saved state, as a step that can be undone. */
  discardEdits(): void;
}

interface EditHistory<Values> extends HistoryControls {
  values: Values;
  applyEdit(values: Values): void;
}

/** Undo and redo, with each step written to `draft`. */
export function useEditHistory<Values>(draft: FormDraft<Values>): EditHistory<Values> {
  const { showError } = useToast();
  const [{ steps, index }, setHistory] = useState({ steps: [draft.initialValues], index: 0 });
  const [isRestored, setIsRestored] = useState(draft.isRestored);
  const values = steps[index] ?? draft.initialValues;

  useEffect(() => {
    draft.save(values).catch(showError);
  }, [draft, values, showError]);

  function applyEdit(editedValues: Values): void {
    const earlierSteps = steps.slice(0, index + 1).slice(-MAX_UNDO_STEPS);
    setHistory({ steps: [...earlierSteps, editedValues], index: earlierSteps.length });
    setIsRestored(false);
  }

  return {
    values,
    applyEdit,
    canUndo: index > 0,
    canRedo: index < steps.length - 1,
    undoEdit: () => setHistory({ steps, index: index - 1 }),
    redoEdit: () => setHistory({ steps, index: index + 1 }),
    isRestored,
    keepEdits: () => setIsRestored(false),
    discardEdits: () => applyEdit(draft.baseValues),
  };
}

async function hasDraft(db: Database, draftKey: string): Promise<boolean> {
  return (await listDraftKeys(db, [draftKey])).length > 0;
}

export function useHasUnsavedEdits(draftKey: string): boolean {
  return useLocalQuery(hasDraft, draftKey) ?? false;
}
