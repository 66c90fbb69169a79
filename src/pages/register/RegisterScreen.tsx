import { useNavigation } from '@react-navigation/native';
import BoxTick from 'iconsax-react-nativejs/dist/cjs/BoxTick';
import Chart2 from 'iconsax-react-nativejs/dist/cjs/Chart2';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Grid1 from 'iconsax-react-nativejs/dist/cjs/Grid1';
import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Columns,
  MenuRow,
  MenuSection,
  Screen,
  useBusyAction,
} from '../../components';
import { hasWorkInYear } from '../../database/queries/register';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { closeYear } from '../../services/register/closeYear';
import {
  writeRegisterCsvs,
  writeRegisterPdfs,
  writeStatisticsFiles,
} from '../../services/register/registerFiles';
import { createYearReader } from '../../services/register/registerSource';
import { PropertyPicker } from '../contacts/PropertyPicker';
import { JobSheet, type SheetJob } from './JobSheet';
import { useConfirmClosing } from './useConfirmClosing';
import { useYearChoice, type YearChoice } from './useYearChoice';
import { YearHeader } from './YearHeader';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation('register');
  const { navigate } = useNavigation();
  const session = useSession();
  const choice = useYearChoice();
  const { year, thisYear, closings, closing } = choice;
  const [job, setJob] = useState<SheetJob | null>(null);
  const confirmClosing = useConfirmClosing();
  const [startClosing, isConfirming] = useBusyAction(async () => {
    if (!(await confirmClosing(year))) return;
    setJob({
      title: t('closing.running', { year }),
      doneMessage: t('closing.done', { year }),
      run: (onProgress) => closeYear(session, year, onProgress).then(() => []),
    });
  });
  if (!closings) return <Screen title={t('title')} isLoading />;

  return (
    <Screen
      title={t('title')}
      avoidsKeyboard={false}
      footer={
        year < thisYear &&
        !closing && (
          <Button
            icon={Lock}
            label={t('closing.action', { year })}
            isBusy={isConfirming}
            onPress={startClosing}
          />
        )
      }
    >
      <Columns
        left={
          <>
            <YearHeader choice={choice} />
            <LastYearBanner choice={choice} />
            <PropertyPicker
              label={t('house.find')}
              value={null}
              onChange={(propertyId) => navigate('HouseRegister', { propertyId, year })}
            />
          </>
        }
        right={<YearMenu choice={choice} onStartJob={setJob} />}
      />
      <JobSheet job={job} onClose={() => setJob(null)} />
    </Screen>
  );
}

function LastYearBanner({ choice }: { choice: YearChoice }): ReactElement | null {
  const { t } = useTranslation('register');
  const lastYear = choice.thisYear - 1;
  const hasWork = useLocalQuery(hasWorkInYear, lastYear);
  const isClosed = choice.closings?.some(({ year }) => year === lastYear);
  if (!hasWork || isClosed || choice.year === lastYear) return null;
  return (
    <Banner
      tone="warning"
      message={t('status.lastYearOpen', { year: lastYear })}
      onPress={() => choice.setYear(lastYear)}
    />
  );
}

interface YearMenuProps {
  choice: YearChoice;
  onStartJob(job: SheetJob): void;
}

function YearMenu({ choice: { year, closing }, onStartJob }: YearMenuProps): ReactElement {
  const { t } = useTranslation('register');
  const { navigate } = useNavigation();
  const session = useSession();
  const title = t('book.title', { year });

  function exportBook(writeFiles: typeof writeRegisterPdfs): void {
    onStartJob({
      title,
      run: (onProgress) => writeFiles(session, year, createYearReader(session, year, onProgress)),
    });
  }

  function exportStatistics(): void {
    onStartJob({
      title: t('statistics.title', { year }),
      run: (onProgress) => writeStatisticsFiles(session, year, onProgress),
    });
  }

  return (
    <>
      <MenuSection title={title}>
        <MenuRow
          icon={DocumentText}
          label={t('files.pdf')}
          detail={t('files.pdfDetail')}
          onPress={() => exportBook(writeRegisterPdfs)}
        />
        <MenuRow
          icon={Grid1}
          label={t('files.csv')}
          detail={t('files.csvDetail')}
          onPress={() => exportBook(writeRegisterCsvs)}
        />
        {closing && (
          <MenuRow
            icon={Edit2}
            label={t('changes.title')}
            detail={t('changes.menuDetail')}
            onPress={() => navigate('RegisterChanges', { year })}
          />
        )}
        <MenuRow
          icon={Chart2}
          label={t('statistics.action')}
          detail={t('statistics.menuDetail')}
          onPress={exportStatistics}
        />
      </MenuSection>
      <MenuSection>
        <MenuRow
          icon={BoxTick}
          label={t('handOver.title')}
          detail={t('handOver.menuDetail')}
          onPress={() => navigate('RegisterHandOver')}
        />
      </MenuSection>
    </>
  );
}
