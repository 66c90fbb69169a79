import MoneyTick from 'iconsax-react-nativejs/dist/cjs/MoneyTick';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import { useState, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  FullScreenModal,
  GridScreen,
  ListCard,
  SearchField,
  Section,
  useBusyAction,
  usePaging,
} from '../../components';
import { MAX_SEARCH_LENGTH } from '../../database/queries/propertySearch';
import type { OpenLine } from '../../domain/banking/statements';
import type { EntityRecord } from '../../domain/entities/registry';
import { sumOpenAmounts } from '../../domain/payments/invoiceAccount';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { bookLines } from '../../services/banking/statements';
import { searchDocuments } from '../../services/documents/documentList';
import { useLineCard } from './useLineCard';

type Invoice = EntityRecord<'invoice'>;

interface AssignmentProps<Line> {
  openLine: Line;
  onBooked?(openLine: NonNullable<Line>): void;
  onClose(): void;
}

/** Lets the master choose the invoices of a statement line. It is open while there is one. */
export function AssignmentModal<Line extends OpenLine>({
  openLine,
  ...handlers
}: AssignmentProps<Line | null>): ReactElement {
  const { t } = useTranslation('banking');
  const shownLine = useLastDefined(openLine ?? undefined);
  return (
    <FullScreenModal
      isVisible={openLine !== null}
      label={t('assignment.title')}
      onClose={handlers.onClose}
    >
      {shownLine && <InvoiceChoice openLine={shownLine} {...handlers} />}
    </FullScreenModal>
  );
}

function InvoiceChoice<Line extends OpenLine>({
  openLine,
  onBooked,
  onClose,
}: AssignmentProps<Line>): ReactElement {
  const { t } = useTranslation('banking');
  const { formatDate, formatMoney } = useFormat();
  const session = useSession();
  const describeLine = useLineCard();
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<Invoice[]>([]);
  const { limit, loadMore } = usePaging(text);
  const rows = useRetainedLocalQuery(searchDocuments, {
    filter: text || openLine.line.amount.startsWith('-') ? 'invoices' : 'unpaid',
    text,
    limit,
    today: useToday(),
  });
  const invoices = rows?.flatMap((row) =>
    row.entity === 'invoice' && row.record.status !== 'draft' && !row.record.cancelsInvoiceId
      ? { ...row.record, total: row.isCancelled ? '0.00' : row.record.total }
      : [],
  );
  const isChosen = (invoice: Invoice): boolean => chosen.some(({ id }) => id === invoice.id);

  function toggleInvoice(invoice: Invoice): void {
    setChosen(
      isChosen(invoice) ? chosen.filter(({ id }) => id !== invoice.id) : [...chosen, invoice],
    );
  }

  const [bookLine, isBusy] = useBusyAction(async () => {
    const { line, occurrence } = openLine;
    await bookLines(session, [{ line, occurrence, invoiceIds: chosen.map(({ id }) => id) }]);
    onBooked?.(openLine);
    onClose();
  });

  const chosenSummary = joinDetails([
    t('assignment.chosen', { count: chosen.length }),
    t('openAmount', { amount: formatMoney(sumOpenAmounts(chosen)) }),
  ]);

  return (
    <GridScreen
      title={t('assignment.title')}
      subtitle={chosenSummary}
      onBack={onClose}
      toolbar={
        <SearchField
          label={t('search')}
          value={text}
          onChange={(input) => setText(input.slice(0, MAX_SEARCH_LENGTH))}
        />
      }
      listHeader={
        <Section hint={t('assignment.hint')}>
          <ListCard {...describeLine(openLine.line)} />
        </Section>
      }
      items={invoices}
      getKey={({ id }) => id}
      renderItem={(invoice) => (
        <ListCard
          title={invoice.recipient?.name ?? ''}
          detail={[
            invoice.propertyAddress,
            joinDetails([invoice.number, invoice.issuedOn && formatDate(invoice.issuedOn)]),
          ].join('\n')}
          caption={t('openAmount', { amount: formatMoney(sumOpenAmounts([invoice])) })}
          isChecked={isChosen(invoice)}
          onPress={() => toggleInvoice(invoice)}
        />
      )}
      onEndReached={() => loadMore(rows?.length)}
      scrollResetKey={text}
      empty={<EmptyState icon={SearchNormal1} title={t('noMatch')} />}
      footer={
        <Button
          label={t('assignment.book')}
          icon={MoneyTick}
          isBusy={isBusy}
          isDisabled={chosen.length === 0}
          onPress={bookLine}
        />
      }
    />
  );
}
