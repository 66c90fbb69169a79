import { useNavigation } from '@react-navigation/native';
import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import type { ReactElement } from 'react';
import { AddButton, EmptyState, GridScreen } from '../../components';
import { listAnalyzers } from '../../database/queries/analyzers';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { AnalyzerCard } from './AnalyzerCard';

export function AnalyzerRegisterScreen(): ReactElement {
  const { t } = useTranslation('analyzer');
  const navigation = useNavigation();
  const analyzers = useLocalQuery(listAnalyzers);
  const isMaster = useSession().user.role === 'master';
  const addAction = {
    label: t('register.add'),
    onPress: () => navigation.navigate('AnalyzerEditor', {}),
  };

  return (
    <GridScreen
      title={t('register.title')}
      subtitle={t('register.subtitle')}
      items={analyzers}
      getKey={({ id }) => id}
      renderItem={(analyzer) => <AnalyzerCard analyzer={analyzer} />}
      empty={
        <EmptyState
          icon={Speedometer}
          title={t('register.emptyTitle')}
          message={t('register.emptyMessage')}
          action={isMaster ? addAction : undefined}
        />
      }
      actions={isMaster && Boolean(analyzers?.length) && <AddButton {...addAction} />}
    />
  );
}
