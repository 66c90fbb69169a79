import DocumentUpload from 'iconsax-react-nativejs/dist/cjs/DocumentUpload';
import Import from 'iconsax-react-nativejs/dist/cjs/ImportCurve';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Banner, Button, Screen } from '../../components';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTranslation } from '../../hooks/useTranslation';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportProgressScreen, ImportResultScreen } from './ImportRunScreens';
import { ListReview } from './ListReview';
import { useImportRun } from './useImportRun';
import { useListReview } from './useListReview';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('import');
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const [run, setRun] = useImportRun();
  const { list, fileError, isBusy, chooseFile, changeColumn, startImport } = useListReview(setRun);
  const scrollRef = useRef<ScrollView>(null);
  const file = list?.file;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [file, fileError]);

  if (run.status === 'running') return <ImportProgressScreen {...run} isOnline={isOnline} />;
  if (run.status === 'finished') return <ImportResultScreen counts={run.counts} />;

  const mainAction =
    list?.preview.problemCount === 0
      ? { label: t('startImport'), icon: Import, onPress: startImport }
      : {
          label: t(list ? 'chooseCorrectedFile' : 'chooseFile'),
          icon: DocumentUpload,
          onPress: chooseFile,
        };

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      scrollRef={scrollRef}
      footer={<Button {...mainAction} isBusy={isBusy} isDisabled={!isOnline} />}
    >
      {!isOnline && (
        <Banner tone="warning" title={t('offline.title')} message={t('offline.message')} />
      )}
      {fileError && <Banner tone="bad" title={t('fileFailed')} message={fileError} />}
      {run.status === 'failed' && (
        <Banner tone="bad" title={t('runFailed.title')} message={t('runFailed.message')} />
      )}
      {list ? (
        <ListReview
          list={list}
          isDisabled={isBusy || !isOnline}
          onChooseFile={chooseFile}
          onChangeColumn={changeColumn}
        />
      ) : (
        <ImportIntroduction />
      )}
    </Screen>
  );
}
