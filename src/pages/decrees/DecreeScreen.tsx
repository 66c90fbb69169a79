import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import More from 'iconsax-react-nativejs/dist/cjs/More';
import { useState, type ReactElement } from 'react';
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
import { listFireplacesInScope } from '../../domain/decrees/proposeDecree';
import { listRequiredWork } from '../../domain/decrees/requiredWork';
import { listFlats } from '../../domain/work/workTargets';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { PendingMatters } from '../enforcement/PendingMatters';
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
  const { t } = useTranslation(['decrees', 'common']);
  const navigation = useNavigation();
  const chooseAction = useActionSheet();
  const isMaster = useSession().user.role === 'master';
  const today = useToday();
  const propertyId = file.property.id;
  const records = useLocalQuery(loadDecreeRecords, propertyId);
  const [scopeRequest, setScopeRequest] = useState<{ origin?: 'entered' }>();
  const header = { title: t('title'), subtitle: formatStreetLine(file.property) };
  if (!records) return <Screen {...header} isLoading />;

  const currentDecrees = listCurrentDecrees(records.decrees);
  const hasDecree = currentDecrees.length > 0;
  const scopes = [{ id: null, label: t('wholeHouse') }, ...listFlats(file)].filter(
    ({ id }) => listFireplacesInScope(file, id, today).length > 0,
  );

  /** Asks first whom the decree is for, if it could be for one flat. */
  function openEditor(origin?: 'entered'): void {
    if (scopes.some(({ id }) => id !== null)) setScopeRequest({ origin });
    else navigation.navigate('DecreeEditor', { propertyId, origin });
  }

  const enterAction = { label: t('actions.enter'), onPress: () => openEditor('entered') };
  const openMenu = (): unknown => chooseAction({ title: t('title'), actions: [enterAction] });
  return (
    <Screen
      {...header}
      actions={isMaster && <IconButton icon={More} label={t('common:more')} onPress={openMenu} />}
      footer={
        isMaster ? (
          <Button
            icon={hasDecree ? Edit2 : DocumentText}
            label={t(hasDecree ? 'actions.amend' : 'actions.issue')}
            onPress={() => openEditor()}
          />
        ) : undefined
      }
    >
      <PendingMatters propertyId={propertyId} types={['missingProof']} />
      <Columns
        left={
          hasDecree ? (
            <CurrentDecrees file={file} decrees={currentDecrees} />
          ) : (
            <Banner
              title={t('none')}
              message={t('noneMessage')}
              action={isMaster ? enterAction : undefined}
            />
          )
        }
        right={
          <>
            {hasDecree && <PeriodSection file={file} records={records} />}
            <OutsideFirmSection file={file} hasDecree={hasDecree} />
            <EarlierDecrees file={file} decrees={records.decrees} />
          </>
        }
      />
      {scopeRequest && (
        <ChoiceSheet
          isVisible
          title={t('scopeTitle')}
          options={scopes.map(({ id, label }) => ({ value: id ?? '', label }))}
          selectedValues={[]}
          onSelect={(unitId) =>
            navigation.navigate('DecreeEditor', {
              propertyId,
              unitId: unitId || null,
              ...scopeRequest,
            })
          }
          onClose={() => setScopeRequest(undefined)}
        />
      )}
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
  const { visibleItems, showAllButton } = useExpandableList(decrees, 2);
  const rows = decrees.flatMap(({ decreeRows }) => decreeRows);
  const uncoveredWork = listRequiredWork(file.installations, rows, useToday());
  return (
    <>
      <UncoveredWorkBanner file={file} uncoveredWork={uncoveredWork} />
      {visibleItems.map((decree) => (
        <CurrentDecree key={decree.id} file={file} decree={decree} />
      ))}
      {showAllButton}
    </>
  );
}
