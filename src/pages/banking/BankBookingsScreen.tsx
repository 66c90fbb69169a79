import MoneyTick from 'iconsax-react-nativejs/dist/cjs/MoneyTick';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import { useState, type ReactElement } from 'react';
import {
  EmptyState,
  GridScreen,
  ListCard,
  SearchField,
  Text,
  useActionSheet,
  usePaging,
  useToast,
} from '../../components';
import { searchBookings, type BookingRow } from '../../database/queries/bankBookings';
import type { OpenLine } from '../../domain/banking/statements';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { undoBooking } from '../../services/banking/statements';
import { UndoIcon } from '../drawing/toolIcons';
import { AssignmentModal } from './AssignmentModal';
import { OfflineBanner } from './OfflineBanner';
import { useLineCard } from './useLineCard';

export function BankBookingsScreen(): ReactElement {
  const { t } = useTranslation('banking');
  const session = useSession();
  const chooseAction = useActionSheet();
  const { showToast } = useToast();
  const describeLine = useLineCard();
  const [text, setText] = useState('');
  const [lineToAssign, setLineToAssign] = useState<OpenLine | null>(null);
  const { limit, loadMore } = usePaging(text);
  const bookings = useRetainedLocalQuery(searchBookings, text, limit);

  function openMenu({ id }: BookingRow): Promise<void> {
    return chooseAction({
      title: t('bookings.wrongTitle'),
      message: t('bookings.wrongMessage'),
      actions: [
        {
          label: t('bookings.reassign'),
          icon: MoneyTick,
          onPress: async () => setLineToAssign(await undoBooking(session, id)),
        },
        {
          label: t('bookings.undo'),
          icon: UndoIcon,
          isDestructive: true,
          onPress: async () => {
            await undoBooking(session, id);
            showToast(t('bookings.undone'));
          },
        },
      ],
    });
  }

  function renderCard(booking: BookingRow): ReactElement {
    const count = booking.paymentIds.length - booking.invoiceNumbers.length;
    const invoices = joinDetails([
      ...booking.invoiceNumbers,
      count > 0 && t('moreInvoices', { count }),
    ]);
    return (
      <ListCard {...describeLine(booking)} onPress={() => openMenu(booking)}>
        <Text variant="detail">{t('bookings.invoices', { invoices })}</Text>
      </ListCard>
    );
  }

  return (
    <>
      <GridScreen
        title={t('bookings.title')}
        toolbar={<SearchField label={t('search')} value={text} onChange={setText} />}
        listHeader={<OfflineBanner />}
        items={bookings}
        getKey={({ id }) => id}
        renderItem={renderCard}
        onEndReached={() => loadMore(bookings?.length)}
        scrollResetKey={text}
        empty={
          text ? (
            <EmptyState icon={SearchNormal1} title={t('noMatch')} />
          ) : (
            <EmptyState
              icon={MoneyTick}
              title={t('bookings.emptyTitle')}
              message={t('bookings.emptyMessage')}
            />
          )
        }
      />
      <AssignmentModal openLine={lineToAssign} onClose={() => setLineToAssign(null)} />
    </>
  );
}
