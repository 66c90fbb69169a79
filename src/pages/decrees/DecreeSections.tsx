import { useState, type ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  MenuRow,
  MenuSection,
  Section,
  Sheet,
  Text,
  useAction,
  useConfirm,
  useToast,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { isTranscribed, listCurrentDecrees, type Decree } from '../../domain/decrees/decreeHistory';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { voidDecree } from '../../services/decrees/decrees';
import { useCreateReport } from '../documents/useCreateReport';
import { DecreeRowList } from './DecreeRowList';

interface DecreeProps {
  file: PropertyFile;
  decree: Decree;
}

export function CurrentDecree({ file, decree }: DecreeProps): ReactElement {
  const { t } = useTranslation('decrees');
  const session = useSession();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { formatDate } = useFormat();
  const getTitle = useDecreeTitle(file);
  const [openReport, isOpening] = useCreateReport();
  const isMaster = session.user.role === 'master';

  const requestVoid = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('voiding.title', { date: formatDate(decree.issuedOn) }),
      message: t('voiding.message'),
      confirmLabel: t('actions.void'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await voidDecree(session, decree);
    showToast(t('voiding.done'));
  });

  return (
    <Section title={getTitle(decree)}>
      <DecreeContent decree={decree} />
      <ButtonRow>
        {!isTranscribed(decree) && (
          <Button
            isCompact
            variant="secondary"
            label={t('actions.openLetter')}
            isBusy={isOpening}
            onPress={() => openReport({ type: 'decree', decreeId: decree.id })}
          />
        )}
        {isMaster && (
          <Button isCompact variant="plain" label={t('actions.void')} onPress={requestVoid} />
        )}
      </ButtonRow>
    </Section>
  );
}

/** Those that were replaced or taken back, newest first. */
export function EarlierDecrees({
  file,
  decrees,
}: Pick<DecreeProps, 'file'> & { decrees: readonly Decree[] }): ReactElement | null {
  const { t } = useTranslation('decrees');
  const getTitle = useDecreeTitle(file);
  const [shownDecree, setShownDecree] = useState<Decree>();
  const currentDecrees = listCurrentDecrees(decrees);
  const voidedIds = new Set(decrees.map(({ voidsId }) => voidsId));
  const earlierDecrees = decrees
    .filter((decree) => decree.voidsId === null && !currentDecrees.includes(decree))
    .sort((first, second) => Date.parse(second.issuedOn) - Date.parse(first.issuedOn));
  if (earlierDecrees.length === 0) return null;
  return (
    <>
      <MenuSection title={t('history.title')}>
        {earlierDecrees.map((decree) => (
          <MenuRow
            key={decree.id}
            label={getTitle(decree)}
            detail={t(voidedIds.has(decree.id) ? 'voiding.done' : 'history.replaced')}
            onPress={() => setShownDecree(decree)}
          />
        ))}
      </MenuSection>
      {shownDecree && (
        <Sheet isVisible title={getTitle(shownDecree)} onClose={() => setShownDecree(undefined)}>
          <DecreeContent decree={shownDecree} />
        </Sheet>
      )}
    </>
  );
}

function DecreeContent({ decree }: Pick<DecreeProps, 'decree'>): ReactElement {
  const { t } = useTranslation('decrees');
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const { objectNo, origin, heardName, heardOn, reasons, decreeRows, issuedOn } = decree;
  return (
    <>
      <DecreeRowList rows={decreeRows} issuedOn={issuedOn} />
      <Text variant="detail" color="secondaryText">
        {joinDetails([
          t('objectNo', { objectNo }),
          getValueLabel('decreeOrigin', origin),
          heardName && heardOn && t('heard', { name: heardName, date: formatDate(heardOn) }),
          reasons,
        ])}
      </Text>
    </>
  );
}

function useDecreeTitle({ units }: PropertyFile): (decree: Decree) => string {
  const { t } = useTranslation('decrees');
  const { formatDate } = useFormat();
  return ({ unitId, issuedOn }) =>
    joinDetails([
      units.find(({ id }) => id === unitId)?.label,
      t('issuedOn', { date: formatDate(issuedOn) }),
    ]);
}
