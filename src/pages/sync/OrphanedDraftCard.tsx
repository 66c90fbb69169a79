import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactElement } from 'react';
import { Button, ButtonRow, Text } from '../../components';
import type { OrphanedDraft } from '../../database/sync/orphanedDrafts';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { discardOrphanedDraft } from '../../services/sync/syncActions';
import { useFieldText } from '../changes/useFieldText';
import { ChangeCard } from './ChangeCard';
import { useConfirmedDiscard } from './FailureActions';

export function OrphanedDraftCard({ draft }: { draft: OrphanedDraft }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const session = useSession();
  const { formatTypedValues } = useFieldText(draft.entity);
  const discardDraft = useConfirmedDiscard(() => discardOrphanedDraft(session, draft.id));

  return (
    <ChangeCard
      subject={draft}
      action={t('unsavedInput')}
      message={t('orphanedDraftMessage')}
      icon={Warning2}
      tone="warning"
    >
      <Text variant="label" selectable>
        {formatTypedValues(draft.typedValues).join('\n')}
      </Text>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('common:discard')}
          icon={Trash}
          onPress={discardDraft}
        />
      </ButtonRow>
    </ChangeCard>
  );
}
