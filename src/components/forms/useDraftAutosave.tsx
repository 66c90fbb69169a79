import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import type { FormDraft } from '../../services/drafts/formDraft';
import { Banner } from '../feedback/Banner';
import { useToast } from '../overlays/useToast';

interface DraftAutosave {
  /** Offers to discard the restored draft. Null if none was restored. */
  restoredBanner: ReactElement | null;
  hideRestoredBanner(): void;
}

/** Writes `values` to `draft` on every change. Discarding passes the base values to `resetValues`. */
export function useDraftAutosave<Values>(
  draft: FormDraft<Values>,
  values: Values,
  resetValues: (baseValues: Values) => void,
): DraftAutosave {
  const { showError } = useToast();
  const [dismissedDraft, setDismissedDraft] = useState<FormDraft<Values>>();
  const isRestored = draft.isRestored && draft !== dismissedDraft;

  useEffect(() => {
    draft.save(values).catch(showError);
  }, [draft, values, showError]);

  function hideRestoredBanner(): void {
    setDismissedDraft(draft);
  }

  function discardDraft(): void {
    resetValues(draft.baseValues);
    hideRestoredBanner();
  }

  return {
    restoredBanner: isRestored ? (
      <RestoredDraftBanner onDiscard={discardDraft} onClose={hideRestoredBanner} />
    ) : null,
    hideRestoredBanner,
  };
}

interface RestoredDraftBannerProps {
  onDiscard(): void;
  /** Keeps the draft. */
  onClose(): void;
}

export function RestoredDraftBanner({
  onDiscard,
  onClose,
}: RestoredDraftBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      message={t('draftRestored')}
      action={{ label: t('discard'), onPress: onDiscard }}
      onClose={onClose}
    />
  );
}
