import { useMemo } from 'react';
import { AppError } from '../../domain/errors/appError';
import { describeError } from '../../hooks/describeError';
import type { Tone } from '../../theme';
import { useOverlays } from './overlayContext';

interface Toaster {
  showToast(text: string, tone?: Tone): void;
  showError(error: unknown): void;
}

export function useToast(): Toaster {
  const { setToast } = useOverlays();
  return useMemo(
    () => ({
      showToast: (text, tone = 'good') => setToast({ text, tone }),
      showError: (error) => {
        // The toast hides the cause of an unexpected error, so the log keeps it.
        if (!(error instanceof AppError)) console.error(error);
        setToast({ text: describeError(error), tone: 'bad' });
      },
    }),
    [setToast],
  );
}
