import { useNavigation } from '@react-navigation/native';
import ShieldSearch from 'iconsax-react-nativejs/dist/cjs/ShieldSearch';
import type { ReactElement } from 'react';
import { MenuRow } from '../../components';
import { countCheckFindings } from '../../database/queries/audit';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { useQuarterlyChecks } from './useQuarterlyChecks';

/** It also tells the master of the dangers that the team has found (SchfHwG § 5(2)). */
export function AuditMenuRow(): ReactElement {
  const { t } = useTranslation('audit');
  const navigation = useNavigation();
  const dangerCount = useLocalQuery(countCheckFindings, 'unreportedDanger', useToday()) ?? 0;
  const quarterlyChecks = useQuarterlyChecks();
  const usualDetail = quarterlyChecks?.isDue ? quarterlyChecks.dueText : t('subtitle');

  return (
    <MenuRow
      icon={ShieldSearch}
      tone={dangerCount > 0 ? 'bad' : undefined}
      label={t('title')}
      detail={dangerCount > 0 ? t('dangerCount', { count: dangerCount }) : usualDetail}
      onPress={() => navigation.navigate('Audit')}
    />
  );
}
