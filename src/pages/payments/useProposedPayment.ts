import { listEffectiveRecords } from '../../domain/entities/voids';
import { type Payment } from '../../domain/payments/payments';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { canHandlePayment } from '../../services/payments/payments';
import type { PaymentValues } from './paymentSchema';

/** A transfer of today, unless it refunds cash: that goes back through the person who took it. */
export function useProposedPayment(
  amount: string,
  refundedPayments: readonly Payment[],
  acceptsCash: boolean,
): PaymentValues {
  const { user } = useSession();
  const date = useToday();
  const last = listEffectiveRecords(refundedPayments).at(-1);
  const takerId = last && canHandlePayment(user, last) ? last.userId : null;
  const method = acceptsCash && last?.method === 'cash' ? 'cash' : 'transfer';
  return { amount, date, method, userId: takerId ?? user.id };
}
