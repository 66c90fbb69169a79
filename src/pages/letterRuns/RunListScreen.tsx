import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '../../components';
import { getRunProgress } from '../../database/queries/runItems';
import type { LetterRunKind } from '../../domain/letterRuns/runItem';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { MissingFirmDetails } from '../firm/FirmDetailsPrompt';
import { SelectionScreen } from '../monthEnd/SelectionScreen';
import { RUN_FIRM_DETAILS, useUnfinishedRunText } from './useLetterRun';

interface RunListScreenProps<Item> extends Omit<
  ComponentProps<typeof SelectionScreen<Item>>,
  'title' | 'summary' | 'listHeader'
> {
  kind: LetterRunKind;
  /** The formatted sum of the selected items. */
  total: string;
}

/** The list from which a run starts, with what stands in its way and a link to the last run. */
export function RunListScreen<Item>({
  kind,
  total,
  empty,
  ...screen
}: RunListScreenProps<Item>): ReactElement {
  const { t } = useTranslation('letterRuns');
  const { navigate } = useNavigation();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const progress = useLocalQuery(getRunProgress, kind);
  const unfinishedText = useUnfinishedRunText(kind);
  const itemCount = progress?.itemCount ?? 0;
  return (
    <SelectionScreen
      {...screen}
      title={t(`${kind}.title`)}
      summary={t('selected', { count: screen.selection.selectedItems.length, total })}
      empty={progress?.counts.pending === 0 && empty}
      listHeader={
        <>
          <MissingFirmDetails requiredDetails={RUN_FIRM_DETAILS} />
          {!isOnline && <Banner tone="warning" message={t(`${kind}.offline`)} />}
          {itemCount > 0 && (
            <Banner
              tone={unfinishedText ? 'warning' : 'neutral'}
              message={t('lastRun', {
                state: unfinishedText ?? t('letters', { count: itemCount }),
              })}
              onPress={() => navigate('LetterRun', { kind })}
            />
          )}
        </>
      }
    />
  );
}
