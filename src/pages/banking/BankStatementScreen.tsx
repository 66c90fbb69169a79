import { useNavigation } from '@react-navigation/native';
import Bank from 'iconsax-react-nativejs/dist/cjs/Bank';
import DocumentUpload from 'iconsax-react-nativejs/dist/cjs/DocumentUpload';
import MoneyTick from 'iconsax-react-nativejs/dist/cjs/MoneyTick';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  ButtonRow,
  EmptyState,
  IconButton,
  MenuRow,
  MenuSection,
  useBusyAction,
} from '../../components';
import type { StatementCounts } from '../../domain/banking/statements';
import { joinDetails } from '../../domain/text/joinDetails';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { acceptProposal, bookLines } from '../../services/banking/statements';
import { SelectionScreen, type SelectionCard } from '../monthEnd/SelectionScreen';
import { useSelection, type SelectionRules } from '../monthEnd/useSelection';
import { AssignmentModal } from './AssignmentModal';
import { LineProposal } from './LineProposal';
import { OfflineBanner } from './OfflineBanner';
import { useLineCard } from './useLineCard';
import { useStatementReview, type ListedLine, type ReviewedStatement } from './useStatementReview';

const NO_LINES: ListedLine[] = [];

const SELECTION_RULES: SelectionRules<ListedLine> = {
  getKey: ({ key }) => key,
  isSelectable: ({ invoices }) => invoices.length > 0,
  isPreselected: ({ doubt }) => doubt === 'amountAndPayer',
};

export function BankStatementScreen(): ReactElement {
  const { t } = useTranslation('banking');
  const { navigate } = useNavigation();
  const session = useSession();
  const describeLine = useLineCard();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const { statement, fileError, isImporting, chooseFile, closeLines } = useStatementReview();
  const selection = useSelection(statement?.openLines ?? NO_LINES, SELECTION_RULES);
  const { selectableItems, selectedItems } = selection;
  const [lineToAssign, setLineToAssign] = useState<ListedLine | null>(null);

  const [bookProposals, isBooking] = useBusyAction(async () => {
    await bookLines(session, selectedItems.map(acceptProposal));
    closeLines(selectedItems, 'booked');
  });

  function describeItem(openLine: ListedLine): SelectionCard {
    return {
      ...describeLine(openLine.line),
      children: <LineProposal openLine={openLine} />,
      footer: (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t('statement.assign')}
            onPress={() => setLineToAssign(openLine)}
          />
          <Button
            isCompact
            variant="plain"
            label={t('statement.skip')}
            onPress={() => closeLines([openLine], 'ignored')}
          />
        </ButtonRow>
      ),
    };
  }

  const fileAction = {
    label: t('statement.chooseFile'),
    icon: DocumentUpload,
    isBusy: isImporting,
    isDisabled: !isOnline,
    onPress: chooseFile,
  };
  const hasProposals = selectableItems.length > 0;

  return (
    <>
      <SelectionScreen
        title={t('statement.title')}
        subtitle={t('statement.subtitle')}
        actions={hasProposals && <IconButton {...fileAction} />}
        selection={selection}
        summary={t('statement.proposals', { count: selectableItems.length })}
        describeItem={describeItem}
        scrollResetKey={fileError ?? statement?.fileName}
        listHeader={
          <>
            <OfflineBanner />
            {fileError && <Banner tone="bad" title={t('statement.failed')} message={fileError} />}
            {statement && <StatementSummary {...statement} />}
            <MenuSection>
              <MenuRow
                icon={MoneyTick}
                label={t('bookings.title')}
                onPress={() => navigate('BankBookings')}
              />
            </MenuSection>
          </>
        }
        empty={
          statement ? (
            <EmptyState icon={TickCircle} tone="good" title={t('statement.doneTitle')} />
          ) : (
            <EmptyState
              icon={Bank}
              title={t('statement.introTitle')}
              message={t('statement.intro')}
            />
          )
        }
        footer={
          hasProposals ? (
            <Button
              label={t('statement.book', { count: selectedItems.length })}
              icon={MoneyTick}
              isBusy={isBooking}
              isDisabled={!isOnline || selectedItems.length === 0}
              onPress={bookProposals}
            />
          ) : (
            <Button {...fileAction} />
          )
        }
      />
      <AssignmentModal
        openLine={lineToAssign}
        onBooked={(openLine) => closeLines([openLine], 'booked')}
        onClose={() => setLineToAssign(null)}
      />
    </>
  );
}

function StatementSummary({ counts, openLines }: ReviewedStatement): ReactElement {
  const { t } = useTranslation('banking', { keyPrefix: 'statement' });
  const entries = Object.entries({ ...counts, open: openLines.length }) as [
    keyof StatementCounts | 'open',
    number,
  ][];
  const summary = joinDetails(
    entries.map(([name, count]) => count > 0 && t(`counts.${name}`, { count })),
  );
  return <Banner tone="good" title={t('imported')} message={summary || t('noLines')} />;
}
