import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import type { OpenLine } from '../../domain/banking/statements';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, spacing } from '../../theme';

const LISTED_INVOICE_COUNT = 3;

/** The invoices that a statement line may belong to, and why that is not certain. */
export function LineProposal({ openLine }: { openLine: OpenLine }): ReactElement {
  const { t } = useTranslation('banking');
  const { formatMoney } = useFormat();
  const styles = useStyles();
  const { doubt, invoices } = openLine;
  const hiddenCount = invoices.length - LISTED_INVOICE_COUNT;
  return (
    <View style={styles.proposal}>
      <Text variant="caption" color={doubt === 'amountAndPayer' ? 'good' : 'warning'}>
        {t(`doubts.${doubt ?? 'none'}`)}
      </Text>
      {invoices.slice(0, LISTED_INVOICE_COUNT).map(({ id, number, recipientName, openAmount }) => (
        <Text key={id} variant="detail">
          {joinDetails([
            number,
            recipientName,
            t('openAmount', { amount: formatMoney(openAmount) }),
          ])}
        </Text>
      ))}
      {hiddenCount > 0 && <Text variant="detail">{t('moreInvoices', { count: hiddenCount })}</Text>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  proposal: {
    gap: 2,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
