import type { ReactElement } from 'react';
import { Banner, Card, Text } from '../../components';
import { listSameNameContacts, type SameNameContact } from '../../database/queries/register';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTranslation } from '../../hooks/useTranslation';
import { OfflineBanner } from '../banking/OfflineBanner';
import { SelectionScreen } from '../monthEnd/SelectionScreen';
import { useSelection, type SelectionRules } from '../monthEnd/useSelection';
import { DownloadButton } from './DownloadButton';

const RULES: SelectionRules<SameNameContact> = {
  getKey: ({ id }) => id,
  isPreselected: ({ isSamePerson }) => isSamePerson,
};

export function PersonExportScreen(): ReactElement {
  const { t } = useTranslation('register', { keyPrefix: 'person' });
  const { contactId } = useRouteParams<'PersonExport'>();
  const { getValueLabel } = useRecordLabels();
  const contact = useRecord('contact', contactId);
  const selection = useSelection(useLocalQuery(listSameNameContacts, contactId), RULES);
  const contactIds = selection.selectedItems.map(({ id }) => id);
  return (
    <SelectionScreen
      title={t('title')}
      subtitle={contact?.name}
      selection={selection}
      summary={t('contacts', { count: contactIds.length })}
      describeItem={({ role, propertyAddress, postalLine }) => ({
        caption: getValueLabel('contactRole', role),
        title: propertyAddress,
        detail: postalLine,
      })}
      listHeader={
        <>
          <OfflineBanner />
          <Card>
            <Text variant="detail">{t('contents')}</Text>
          </Card>
          <Banner message={t('notes')} />
        </>
      }
      footer={
        <DownloadButton
          request={{ kind: 'person', contactIds }}
          isDisabled={contactIds.length === 0}
        />
      }
    />
  );
}
