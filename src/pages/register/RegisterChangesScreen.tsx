import { useNavigation } from '@react-navigation/native';
import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import { useCallback, type ReactElement } from 'react';
import { EmptyState, GridScreen, ListCard } from '../../components';
import type { ProgressListener } from '../../domain/register/yearBook';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { createYearReader, listChangedHouses } from '../../services/register/registerSource';
import { JobProgress } from './JobProgress';
import { useJob } from './useJob';

/** The houses whose records differ from a closed year's register. */
export function RegisterChangesScreen(): ReactElement {
  const { t } = useTranslation('register');
  const { year } = useRouteParams<'RegisterChanges'>();
  const { navigate } = useNavigation();
  const session = useSession();
  const state = useJob(
    useCallback(
      (onProgress: ProgressListener) =>
        listChangedHouses(createYearReader(session, year, onProgress)),
      [session, year],
    ),
  );

  return (
    <GridScreen
      title={t('changes.title')}
      subtitle={t('book.title', { year })}
      avoidsKeyboard={false}
      items={state.status === 'done' ? state.result : []}
      getKey={({ propertyId }) => propertyId}
      renderItem={({ propertyId, address, changeCount }) => (
        <ListCard
          title={address}
          detail={t('changes.count', { count: changeCount })}
          onPress={() => navigate('HouseRegister', { propertyId, year })}
        />
      )}
      empty={
        state.status === 'done' ? (
          <EmptyState icon={ShieldTick} tone="good" title={t('changes.none')} />
        ) : (
          <JobProgress state={state} />
        )
      }
    />
  );
}
