import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SplitView } from '../../components';
import { countFindings } from '../../database/queries/audit';
import type { AuditCheck } from '../../domain/audit/audit';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { AuditOverview } from './AuditOverview';
import { FindingList } from './FindingList';

export function AuditScreen(): ReactElement {
  const navigation = useNavigation();
  const counts = useLocalQuery(countFindings, useToday());
  return (
    <SplitView
      defaultItem={counts && (counts.find(({ count }) => count > 0)?.check ?? null)}
      openScreen={(check: AuditCheck) => navigation.navigate('AuditFindings', { check })}
      renderList={(selectedCheck, openCheck) => (
        <AuditOverview selectedCheck={selectedCheck} onOpen={openCheck} />
      )}
      renderDetail={(check) => <FindingList key={check} check={check} />}
    />
  );
}
