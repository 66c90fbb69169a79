import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  FormSection,
  PeriodPicker,
  Screen,
  Section,
  Stack,
  Text,
  useBusyAction,
} from '../../components';
import { formatPeriod, getPresetPeriod } from '../../domain/dates/period';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { openDistrictArchive, shareJournal } from '../../services/office/exports';
import { useConfirmSynced } from '../banking/useConfirmSynced';

export const JOURNAL_PRESETS = [
  'lastMonth',
  'thisMonth',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;

export function ExportsScreen(): ReactElement {
  const { t } = useTranslation(['office', 'settings']);
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  return (
    <Screen title={t('settings:exports')}>
      {!isOnline && <Banner tone="warning" icon={CloudCross} message={t('exportsOffline')} />}
      <JournalSection isOnline={isOnline} />
      <ArchiveSection isOnline={isOnline} />
    </Screen>
  );
}

function JournalSection({ isOnline }: { isOnline: boolean }): ReactElement {
  const { t } = useTranslation('office', { keyPrefix: 'journal' });
  const session = useSession();
  const { formatDate } = useFormat();
  const today = useToday();
  const [period, setPeriod] = useState(() => getPresetPeriod(JOURNAL_PRESETS[0], today));
  const confirmSynced = useConfirmSynced();
  const [shareInvoices, isSharingInvoices] = useBusyAction(async () => {
    if (await confirmSynced()) await shareJournal(session, 'invoice', period, t('title'));
  });
  const [sharePayments, isSharingPayments] = useBusyAction(async () => {
    if (await confirmSynced()) await shareJournal(session, 'payment', period, t('paymentsTitle'));
  });

  return (
    <Section title={t('title')} hint={t('hint')}>
      <PeriodPicker presets={JOURNAL_PRESETS} period={period} onChange={setPeriod} />
      <FormSection>
        <Stack gap="xs">
          <Text variant="label">{formatPeriod(period, formatDate)}</Text>
          <Text variant="detail" color="secondaryText">
            {t('contents')}
          </Text>
        </Stack>
        <Button
          label={t('export')}
          icon={Export}
          isBusy={isSharingInvoices}
          isDisabled={!isOnline}
          onPress={shareInvoices}
        />
        <Text variant="detail" color="secondaryText">
          {t('paymentsContents')}
        </Text>
        <Button
          variant="secondary"
          label={t('exportPayments')}
          icon={Export}
          isBusy={isSharingPayments}
          isDisabled={!isOnline}
          onPress={sharePayments}
        />
      </FormSection>
    </Section>
  );
}

function ArchiveSection({ isOnline }: { isOnline: boolean }): ReactElement {
  const { t } = useTranslation('office', { keyPrefix: 'archive' });
  const session = useSession();
  const confirmSynced = useConfirmSynced();
  const [openArchive, isBusy] = useBusyAction(async () => {
    if (await confirmSynced()) await openDistrictArchive(session);
  });

  return (
    <FormSection title={t('title')} hint={t('hint')}>
      <Text variant="detail" color="secondaryText">
        {t('contents')}
      </Text>
      <Button
        variant="secondary"
        label={t('download')}
        icon={DocumentDownload}
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={openArchive}
      />
    </FormSection>
  );
}
