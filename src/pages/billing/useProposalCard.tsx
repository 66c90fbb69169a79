import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import More from 'iconsax-react-nativejs/dist/cjs/More';
import ReceiptMinus from 'iconsax-react-nativejs/dist/cjs/ReceiptMinus';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import { Icon, IconButton, useActionSheet, useToast } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { BillingProposal } from '../../domain/billing/proposals';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { waiveWork } from '../../services/billing/waivers';
import { CardWarning } from '../monthEnd/CardWarning';
import type { SelectionCard } from '../monthEnd/SelectionScreen';
import { useWorkEntriesText } from './useWorkEntriesText';

/** Returns a function that describes a proposal's card, with the menu that shows its items. */
export function useProposalCard(hasSmtp: boolean): (proposal: BillingProposal) => SelectionCard {
  const { t } = useTranslation(['billing', 'letterRuns', 'documents']);
  const { formatMoney, formatNumber } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const { navigate } = useNavigation();
  const { showToast } = useToast();
  const session = useSession();
  const chooseAction = useActionSheet();
  const describeWork = useWorkEntriesText();

  function editInvoice({ draft, entries }: BillingProposal): void {
    const workEntryIds = entries.map(({ id }) => id);
    navigate('InvoiceEditor', { propertyId: draft.propertyId, invoiceId: draft.id, workEntryIds });
  }

  async function waiveProposal(proposal: BillingProposal): Promise<void> {
    await waiveWork(session, [proposal]);
    showToast(t('waived'));
  }

  function openMenu(proposal: BillingProposal): Promise<void> {
    const { property, draft } = proposal;
    const itemLines = draft.items.map(({ qty, text, unitPrice, grossPrice }) =>
      t('item', { quantity: formatNumber(qty), text, price: formatMoney(grossPrice ?? unitPrice) }),
    );
    return chooseAction({
      title: formatStreetLine(property),
      message: itemLines.join('\n'),
      actions: [
        { label: t('edit'), icon: Edit2, onPress: () => editInvoice(proposal) },
        { label: t('waive'), icon: ReceiptMinus, onPress: () => waiveProposal(proposal) },
        {
          label: t('documents:actions.openProperty'),
          icon: Home,
          onPress: () => navigate('Property', { propertyId: property.id }),
        },
      ],
    });
  }

  return (proposal) => {
    const { property, draft, entries, total, unpricedTasks, problem, caution } = proposal;
    const address = formatStreetLine(property);
    const channel = t(hasSmtp && proposal.hasEmailAddress ? 'byEmail' : 'byPost');
    const warnings = [
      problem && t(`problems.${problem}`),
      !problem &&
        unpricedTasks.length > 0 &&
        t('unpriced', { tasks: unpricedTasks.map(getTaskLabel).join(', ') }),
      caution && t(`cautions.${caution}`),
    ];
    return {
      caption: joinDetails([formatMoney(total), draft.id && t('documents:payment.draft')]),
      status: { label: channel },
      title: address,
      detail: [draft.recipient?.name, describeWork(entries)].filter(Boolean).join('\n'),
      leading: <Icon icon={Warning2} size={24} color="warning" />,
      children: <CardWarning lines={warnings} />,
      trailing: (
        <IconButton
          variant="neutral"
          icon={More}
          label={t('letterRuns:moreFor', { name: address })}
          onPress={() => openMenu(proposal)}
        />
      ),
      onPress: () => editInvoice(proposal),
    };
  };
}
