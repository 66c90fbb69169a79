import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import type { ReactElement } from 'react';
import { Banner, Button, ButtonRow, ListCard, Sheet, useAction } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import type { RegisterFile } from '../../services/register/registerFiles';
import { JobProgress } from './JobProgress';
import { useJob, type Job } from './useJob';

export interface SheetJob {
  title: string;
  /** Resolves to the files that it has written. */
  run: Job<RegisterFile[]>;
  doneMessage?: string;
}

interface JobSheetProps {
  job: SheetJob | null;
  onClose(): void;
}

/** Runs `job` and then offers its files. Closing the sheet cancels it. */
export function JobSheet({ job, onClose }: JobSheetProps): ReactElement {
  const { t } = useTranslation();
  const state = useJob(job?.run);
  const isDone = state.status === 'done';
  return (
    <Sheet
      isVisible={job !== null}
      title={job?.title ?? ''}
      onClose={onClose}
      footer={
        <Button variant="secondary" label={t(isDone ? 'done' : 'cancel')} onPress={onClose} />
      }
    >
      <JobProgress state={state} />
      {isDone && job?.doneMessage && <Banner tone="good" message={job.doneMessage} />}
      {isDone && state.result.map((file) => <FileCard key={file.uri} file={file} />)}
    </Sheet>
  );
}

function FileCard({ file }: { file: RegisterFile }): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const { sharing, printer } = usePlatform();
  const shareFile = useAction(() => sharing.shareFile(file));
  const printFile = useAction(() => printer.printPdf(file.uri));
  const format = file.extension.toUpperCase();
  const title = `${file.title} (${format})`;
  return (
    <ListCard
      title={file.title}
      detail={file.addressRange}
      status={{ label: format, tone: 'accent' }}
      footer={
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            icon={Export}
            label={t('common:share')}
            accessibilityLabel={t('files.shareFile', { title })}
            onPress={shareFile}
          />
          {file.extension === 'pdf' && (
            <Button
              isCompact
              variant="secondary"
              icon={Printer}
              label={t('files.print')}
              accessibilityLabel={t('files.printFile', { title })}
              onPress={printFile}
            />
          )}
        </ButtonRow>
      }
    />
  );
}
