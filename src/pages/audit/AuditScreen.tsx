import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SplitView } from '../../components';
import type { AuditCheck } from '../../domain/audit/audit';
import { AuditOverview } from './AuditOverview';
import { FindingList } from './FindingList';

export function AuditScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <SplitView
      openScreen={(check: AuditCheck) => navigation.navigate('AuditFindings', { check })}
      renderList={(selectedCheck, openCheck) => (
        <AuditOverview selectedCheck={selectedCheck} onOpen={openCheck} />
      )}
      renderDetail={(check) => <FindingList key={check} check={check} />}
    />
  );
}
