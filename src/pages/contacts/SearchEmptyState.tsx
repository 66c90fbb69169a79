import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import type { ReactElement } from 'react';
import { EmptyState, type Action } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

interface SearchEmptyStateProps {
  searchText: string;
  action?: Action;
}

export function SearchEmptyState({ searchText, action }: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation('contacts');
  const { role } = useSession().user;
  const state = searchText.trim() ? 'noResult' : 'noProperties';
  return (
    <EmptyState
      icon={state === 'noResult' ? SearchNormal1 : Home}
      title={t(`${state}.title`)}
      message={t(`${state}.${role}`)}
      action={action}
    />
  );
}
