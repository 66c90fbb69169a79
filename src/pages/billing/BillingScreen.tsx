import { useNavigation } from '@react-navigation/native';
import More from 'iconsax-react-nativejs/dist/cjs/More';
import ReceiptMinus from 'iconsax-react-nativejs/dist/cjs/ReceiptMinus';
import ReceiptSearch from 'iconsax-react-nativejs/dist/cjs/ReceiptSearch';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import type { ReactElement } from 'react';
import {
  Button,
  EmptyState,
  FocusedQueries,
  IconButton,
  useActionSheet,
  useConfirm,
  useToast,
} from '../../components';
import { listBillingProposals } from '../../database/queries/billing';
import type { BillingProposal } from '../../domain/billing/proposals';
import { sumAmounts } from '../../domain/invoices/invoiceTotals';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { buildBillingRequests } from '../../services/billing/billingRequests';
import { waiveWork } from '../../services/billing/waivers';
import { canServerSendMail } from '../../services/mail/mailServerStatus';
import { RunListScreen } from '../letterRuns/RunListScreen';
import { useStartRun, useUnfinishedRunText } from '../letterRuns/useLetterRun';
import { StepCard } from '../monthEnd/StepCard';
import { useSelection, type SelectionRules } from '../monthEnd/useSelection';
import { useProposalCard } from './useProposalCard';

const SELECTION_RULES: SelectionRules<BillingProposal> = {
  getKey: ({ entries }) => entries[0]?.id ?? '',
  isSelectable: ({ problem }) => problem === null,
  isPreselected: ({ caution }) => caution === null,
};

function useProposals(): BillingProposal[] | undefined {
  return useLocalQuery(listBillingProposals, useSession().user.id, useToday());
}

export function BillingStep(): ReactElement {
  const { t } = useTranslation(['billing', 'letterRuns']);
  const { navigate } = useNavigation();
  const proposals = useProposals();
  const unbilledText =
    proposals && (proposals.length > 0 ? t('unbilled', { count: proposals.length }) : null);
  return (
    <StepCard
      icon={ReceiptText}
      title={t('letterRuns:invoices.title')}
      detail={t('stepDetail')}
      pendingText={useUnfinishedRunText('invoices') ?? unbilledText}
      onPress={() => navigate('Billing')}
    />
  );
}

export function BillingScreen(): ReactElement {
  return (
    <FocusedQueries>
      <ProposalList />
    </FocusedQueries>
  );
}

function ProposalList(): ReactElement {
  const { t } = useTranslation(['billing', 'letterRuns', 'common']);
  const { formatMoney } = useFormat();
  const { navigate } = useNavigation();
  const { showToast } = useToast();
  const session = useSession();
  const confirm = useConfirm();
  const chooseAction = useActionSheet();
  const proposals = useProposals();
  const hasSmtp = useLocalQuery(canServerSendMail) ?? true;
  const describeProposal = useProposalCard(hasSmtp);
  const [startRun, isStarting] = useStartRun('invoices');
  const selection = useSelection(proposals, SELECTION_RULES);
  const { selectedItems } = selection;
  const count = selectedItems.length;
  const total = formatMoney(sumAmounts(selectedItems.map((proposal) => proposal.total)));

  function issueSelectedInvoices(): Promise<void> {
    const mailCount = selectedItems.filter(
      ({ hasEmailAddress }) => hasSmtp && hasEmailAddress,
    ).length;
    const message = t('issueMessage', { total, mailCount, printCount: count - mailCount });
    return startRun(buildBillingRequests(selectedItems), message);
  }

  async function waiveProposals(items: BillingProposal[]): Promise<void> {
    const isConfirmed = await confirm({
      title: t('waiveQuestion', { count: items.length }),
      message: t('waiveMessage'),
      confirmLabel: t('waive'),
    });
    if (!isConfirmed) return;
    await waiveWork(session, items);
    showToast(t('waived'));
  }

  function openMenu(): Promise<void> {
    const unselectedItems = (proposals ?? []).filter((proposal) => !selection.isSelected(proposal));
    const waiveAction = {
      label: t('waiveUnselected', { count: unselectedItems.length }),
      icon: ReceiptMinus,
      onPress: () => waiveProposals(unselectedItems),
    };
    const listAction = {
      label: t('waivers.title'),
      icon: ReceiptSearch,
      onPress: () => navigate('Waivers'),
    };
    return chooseAction({
      title: t('letterRuns:invoices.title'),
      actions: unselectedItems.length > 0 ? [waiveAction, listAction] : [listAction],
    });
  }

  return (
    <RunListScreen
      kind="invoices"
      actions={<IconButton icon={More} label={t('common:more')} onPress={openMenu} />}
      selection={selection}
      total={total}
      describeItem={describeProposal}
      empty={<EmptyState icon={ReceiptText} title={t('emptyTitle')} message={t('emptyMessage')} />}
      footer={
        count > 0 && (
          <Button
            label={t('issue', { count })}
            icon={ReceiptText}
            isBusy={isStarting}
            onPress={issueSelectedInvoices}
          />
        )
      }
    />
  );
}
