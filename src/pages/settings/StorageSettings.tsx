import Driver from 'iconsax-react-nativejs/dist/cjs/Driver';
import type { ReactElement } from 'react';
import { ChoiceField, FormSection, ProgressBar, Stack, Text, useAction } from '../../components';
import { getStorageUsage } from '../../database/queries/storageUsage';
import { GIGABYTE, MEGABYTE, STORAGE_BUDGETS } from '../../domain/files/storagePolicy';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { changeStorageBudget } from '../../services/sync/freeStorage';

export function StorageSettings(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormat();
  const session = useSession();
  const usage = useLocalQuery(getStorageUsage);
  const changeBudget = useAction((value: string) => changeStorageBudget(session, Number(value)));
  if (!usage) return null;

  function formatSize(byteCount: number): string {
    return byteCount < GIGABYTE
      ? `${formatNumber(Math.ceil(byteCount / MEGABYTE))}\u00a0MB`
      : `${formatNumber((byteCount / GIGABYTE).toFixed(1))}\u00a0GB`;
  }

  const { usedBytes, budgetBytes } = usage;
  const usageText = t('storage.usage', {
    used: formatSize(usedBytes),
    budget: formatSize(budgetBytes),
  });
  return (
    <FormSection title={t('storage.title')}>
      <Stack gap="sm">
        <Text>{usageText}</Text>
        <ProgressBar progress={usedBytes / budgetBytes} label={usageText} />
        <Text variant="detail" color="secondaryText">
          {t('storage.hint')}
        </Text>
      </Stack>
      <ChoiceField
        label={t('storage.budget')}
        icon={Driver}
        options={STORAGE_BUDGETS.map((bytes) => ({
          value: String(bytes),
          label: formatSize(bytes),
        }))}
        value={String(budgetBytes)}
        onChange={changeBudget}
      />
    </FormSection>
  );
}
