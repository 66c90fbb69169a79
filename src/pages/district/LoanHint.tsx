import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { requiresLoan } from '../../domain/district/loan';
import type { EntityRecord } from '../../domain/entities/registry';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

interface LoanHintProps {
  properties: Pick<EntityRecord<'property'>, 'assignedUserId'>[];
  /** The user for whom appointments are being planned. */
  user: EntityRecord<'user'>;
}

/** Tells a master that planning for `user` lends them properties. */
export function LoanHint({ properties, user }: LoanHintProps): ReactElement | null {
  const { t } = useTranslation('district');
  const { role } = useSession().user;
  const count = properties.filter((property) => requiresLoan(property, user)).length;
  if (role !== 'master' || count === 0) return null;
  return <Banner tone="accent" message={t('transfer.lent', { name: user.name, count })} />;
}
