import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { listFailedEmails } from '../../services/mail/failedEmails';

export function useFailedEmailCount(): number {
  return useLocalQuery(listFailedEmails, useSession().user.id, useToday())?.length ?? 0;
}
