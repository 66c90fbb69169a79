import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import More from 'iconsax-react-nativejs/dist/cjs/More';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ChoiceSheet,
  Columns,
  IconButton,
  Screen,
  useActionSheet,
  useExpandableList,
} from '../../components';
import { loadDecreeRecords } from '../../database/queries/decrees';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { listCurrentDecrees, type Decree } from '../../domain/decrees/decreeHistory';
import { listRequiredWork } from '../../domain/decrees/requiredWork';
import { listFlats } from '../../domain/work/workTargets';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { CurrentDecree, EarlierDecrees } from './DecreeSections';
import { OutsideFirmSection } from './OutsideFirmSection';
import { PeriodSection } from './PeriodSection';
import { UncoveredWorkBanner } from './UncoveredWorkBanner';

export function DecreeScreen(): ReactElement {
  return (
    <PropertyFileGate propertyId={useRouteParams<'Decree'>().propertyId} isReadOnly>
      {(file) => <HouseDecrees file={file} />}
    </PropertyFileGate>
  );
}

function HouseDecrees({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('decrees');
  const navigation = useNavigation();
  const isMaster = useSession().user.role === 'master';
  const propertyId = file.property.id;
  const records = useLocalQuery(loadDecreeRecords, propertyId);
  const header = { title: t('title'), subtitle: formatStreetLine(file.property) };
  if (!records) return <Screen {...header} isLoading />;

  const currentDecrees = listCurrentDecrees(records.decrees);
  const hasHouseDecree = currentDecrees.some(({ unitId }) => unitId === null);
  return (
    <Screen
      {...header}
      actions={isMaster && <NewDecreeMenu file={file} />}
      footer={
        isMaster ? (
          <Button
            icon={hasHouseDecree ? Edit2 : DocumentText}
            label={t(hasHouseDecree ? 'actions.amend' : 'actions.issue')}
            onPress={() => navigation.navigate('DecreeEditor', { propertyId })}
          />
        ) : undefined
      }
    >
      <Columns
        left={<CurrentDecrees file={file} decrees={currentDecrees} />}
        right={
          <>
            {currentDecrees.length > 0 && <PeriodSection file={file} records={records} />}
            <OutsideFirmSection file={file} hasDecree={currentDecrees.length > 0} />
            <EarlierDecrees file={file} decrees={records.decrees} />
          </>
        }
      />
    </Screen>
  );
}

function CurrentDecrees({
  file,
  decrees,
}: {
  file: PropertyFile;
  decrees: Decree[];
}): ReactElement {
  const { t } = useTranslation('decrees');
  const navigation = useNavigation();
  const isMaster = useSession().user.role === 'master';
  const today = useToday();
  const { visibleItems, showAllButton } = useExpandableList(decrees, 2);

  if (decrees.length === 0) {
    const enterDecree = (): void =>
      navigation.navigate('DecreeEditor', { propertyId: file.property.id, origin: 'entered' });
    const action = isMaster ? { label: t('actions.enter'), onPress: enterDecree } : undefined;
    return <Banner title={t('none')} message={t('noneMessage')} action={action} />;
  }
  const rows = decrees.flatMap(({ decreeRows }) => decreeRows);
  return (
    <>
      <UncoveredWorkBanner
        file={file}
        uncoveredWork={listRequiredWork(file.installations, rows, today)}
      />
      {visibleItems.map((decree) => (
        <CurrentDecree key={decree.id} file={file} decree={decree} />
      ))}
      {showAllButton}
    </>
  );
}

function NewDecreeMenu({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation(['decrees', 'common']);
  const navigation = useNavigation();
  const chooseAction = useActionSheet();
  const [flatRequest, setFlatRequest] = useState<{ origin?: 'entered' }>();
  const propertyId = file.property.id;
  const flats = listFlats(file).filter(({ id }) =>
    file.installations.some(({ unitId }) => unitId === id),
  );

  function openMenu(): unknown {
    const enterAction = {
      label: t('actions.enter'),
      onPress: () => navigation.navigate('DecreeEditor', { propertyId, origin: 'entered' }),
    };
    const flatActions = [
      { label: t('actions.forFlat'), onPress: () => setFlatRequest({}) },
      { label: t('actions.enterForFlat'), onPress: () => setFlatRequest({ origin: 'entered' }) },
    ];
    const actions = flats.length > 0 ? [enterAction, ...flatActions] : [enterAction];
    return chooseAction({ title: t('title'), actions });
  }

  return (
    <>
      <IconButton icon={More} label={t('common:more')} onPress={openMenu} />
      {flatRequest && (
        <ChoiceSheet
          isVisible
          title={t('actions.forFlat')}
          options={flats.map(({ id, label }) => ({ value: id, label }))}
          selectedValues={[]}
          onSelect={(unitId) =>
            navigation.navigate('DecreeEditor', { propertyId, unitId, ...flatRequest })
          }
          onClose={() => setFlatRequest(undefined)}
        />
      )}
    </>
  );
}
