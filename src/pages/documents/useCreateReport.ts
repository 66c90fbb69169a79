import { useNavigation } from '@react-navigation/native';
import { useBusyAction } from '../../components';
import type { ReportRequest } from '../../documents/kinds';
import { useSession } from '../../hooks/useSession';
import { createReport } from '../../services/documents/storeReport';

/** Makes a report, stores it in the house file and opens it. A failure is shown as a toast. */
export function useCreateReport(): [
  createAndOpen: (request: ReportRequest) => Promise<void>,
  isCreating: boolean,
] {
  const session = useSession();
  const navigation = useNavigation();
  return useBusyAction(async (request: ReportRequest) => {
    const { id } = await createReport(session, request);
    navigation.navigate('DocumentViewer', { entity: 'document', recordId: id });
  });
}
