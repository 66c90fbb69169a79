import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  CheckIcon,
  ProgressBar,
  Screen,
  Stack,
  Text,
} from '../../components';
import type { ImportCounts } from '../../domain/import/importProtocol';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { CountSection } from './CountSection';

interface ImportProgressProps {
  writtenCount: number;
  propertyCount: number;
  isOnline: boolean;
}

export function ImportProgressScreen({
  writtenCount,
  propertyCount,
  isOnline,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormat();
  const figures = { written: formatNumber(writtenCount), total: formatNumber(propertyCount) };
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {!isOnline && (
        <Banner tone="warning" title={t('offline.title')} message={t('progress.offline')} />
      )}
      <Card>
        <Stack>
          <Text variant="heading">{t('progress.title')}</Text>
          <ProgressBar
            progress={writtenCount / Math.max(1, propertyCount)}
            label={t('progress.title')}
          />
          <Text variant="bodyStrong">{t('progress.count', figures)}</Text>
          <Text variant="detail" color="secondaryText">
            {t('progress.hint')}
          </Text>
        </Stack>
      </Card>
    </Screen>
  );
}

export function ImportResultScreen({ counts }: { counts: ImportCounts }): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const navigation = useNavigation();
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <Button label={t('common:done')} icon={CheckIcon} onPress={() => navigation.goBack()} />
      }
    >
      <Banner
        tone="good"
        title={t('result.title')}
        message={t(counts.property.created > 0 ? 'result.assignNext' : 'result.syncNext')}
      />
      <CountSection title={t('result.counts')} counts={counts} />
    </Screen>
  );
}
