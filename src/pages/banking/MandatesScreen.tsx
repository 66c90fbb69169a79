import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Bank from 'iconsax-react-nativejs/dist/cjs/Bank';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  GridScreen,
  ListCard,
  SearchField,
  useActionSheet,
} from '../../components';
import { listMandates } from '../../database/queries/mandates';
import { formatIban } from '../../domain/banking/bankIdentifiers';
import type { Mandate } from '../../domain/banking/mandates';
import { buildSearchText, parseSearchQuery } from '../../domain/text/searchText';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { useMandateActions } from './useMandateActions';
import { useMandateStatus } from './useMandateStatus';

export function MandatesScreen(): ReactElement {
  const { t } = useTranslation('banking');
  const { navigate } = useNavigation();
  const [text, setText] = useState('');
  return (
    <GridScreen
      title={t('mandates.title')}
      toolbar={<SearchField label={t('search')} value={text} onChange={setText} />}
      items={useMandateSearch(text)}
      getKey={({ id }) => id}
      renderItem={(mandate) => <MandateCard mandate={mandate} />}
      scrollResetKey={text}
      empty={
        text ? (
          <EmptyState icon={SearchNormal1} title={t('noMatch')} />
        ) : (
          <EmptyState
            icon={Bank}
            title={t('mandates.emptyTitle')}
            message={t('mandates.emptyMessage')}
          />
        )
      }
      footer={
        <Button label={t('paperMandate.add')} icon={Add} onPress={() => navigate('PaperMandate')} />
      }
    />
  );
}

/** The mandates whose holder, address or reference contain `text`, by holder. */
function useMandateSearch(text: string): Mandate[] | undefined {
  const mandates = useLocalQuery(listMandates);
  const entries = useMemo(
    () =>
      mandates
        ?.map((mandate) => {
          const { holderName, propertyAddress, reference } = mandate;
          return { mandate, searchText: buildSearchText([holderName, propertyAddress, reference]) };
        })
        .sort((left, right) => (left.searchText < right.searchText ? -1 : 1)),
    [mandates],
  );
  const { terms } = parseSearchQuery(text);
  return entries
    ?.filter(({ searchText }) => terms.every((term) => searchText.includes(term.text)))
    .map(({ mandate }) => mandate);
}

function MandateCard({ mandate }: { mandate: Mandate }): ReactElement {
  const { t } = useTranslation('banking', { keyPrefix: 'mandates' });
  const { formatDate } = useFormat();
  const { navigate } = useNavigation();
  const chooseAction = useActionSheet();
  const getStatus = useMandateStatus();
  const listActions = useMandateActions();
  const { id, holderName, signedOn, lastCollectedOn, revokedOn } = mandate;

  function describeLastEvent(): string {
    if (revokedOn) return t('revokedOn', { date: formatDate(revokedOn) });
    if (lastCollectedOn) return t('collectedOn', { date: formatDate(lastCollectedOn) });
    return t('signedOn', { date: formatDate(signedOn) });
  }

  function openMenu(): Promise<void> {
    const openForm = (): void => navigate('DocumentViewer', { entity: 'formDoc', recordId: id });
    return chooseAction({
      title: holderName,
      message: [formatIban(mandate.iban), mandate.reference].join('\n'),
      actions: [
        { label: t('open'), icon: DocumentText, onPress: openForm },
        ...listActions(mandate),
      ],
    });
  }

  return (
    <ListCard
      icon={Bank}
      title={holderName}
      detail={[mandate.propertyAddress, describeLastEvent()].join('\n')}
      status={getStatus(mandate)}
      onPress={openMenu}
    />
  );
}
