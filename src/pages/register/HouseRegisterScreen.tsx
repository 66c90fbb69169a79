import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, ButtonRow, EmptyState, ListScreen } from '../../components';
import { formatAddress } from '../../domain/addresses/addressFormat';
import { createBookDescriber } from '../../domain/register/bookText';
import { useLanguage } from '../../hooks/useLanguage';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { writeRegisterCsvs, writeRegisterPdfs } from '../../services/register/registerFiles';
import { BookRow, listBookRows } from './BookRow';
import { JobProgress } from './JobProgress';
import { JobSheet, type SheetJob } from './JobSheet';
import { useHouseBook } from './useHouseBook';
import { useYearChoice } from './useYearChoice';
import { YearHeader } from './YearHeader';

const FILE_WRITERS = [
  { extension: 'pdf', writeFiles: writeRegisterPdfs },
  { extension: 'csv', writeFiles: writeRegisterCsvs },
] as const;

/** One house's register. That of a closed year also opens after the house has been deleted. */
export function HouseRegisterScreen(): ReactElement {
  const { t } = useTranslation('register');
  const { propertyId, year: initialYear } = useRouteParams<'HouseRegister'>();
  const session = useSession();
  const language = useLanguage();
  const property = useRecord('property', propertyId);
  const choice = useYearChoice(initialYear);
  const { year } = choice;
  const [job, setJob] = useState<SheetJob | null>(null);
  const state = useHouseBook(propertyId, choice);
  const book = state.status === 'done' ? state.result : undefined;
  const rows = useMemo(
    () => (book ? listBookRows(createBookDescriber(language)(book)) : []),
    [book, language],
  );

  const exportButtons = book && (
    <ButtonRow>
      {FILE_WRITERS.map(({ extension, writeFiles }) => (
        <Button
          key={extension}
          isCompact
          variant="secondary"
          label={t(`files.${extension}`)}
          onPress={() =>
            setJob({
              title: t('book.title', { year }),
              run: () => writeFiles(session, year, (visitBooks) => visitBooks([book])),
            })
          }
        />
      ))}
    </ButtonRow>
  );
  const notListed = (
    <EmptyState icon={Book} title={t('house.notListed')} message={t('house.notListedMessage')} />
  );

  return (
    <>
      <ListScreen
        title={t('title')}
        subtitle={property ? formatAddress(property) : book?.address}
        avoidsKeyboard={false}
        listHeader={choice.closings && <YearHeader choice={choice} />}
        items={state.status === 'running' ? undefined : rows}
        getKey={({ key }) => key}
        getItemType={({ type }) => type}
        isJoinedToNext={(row) => row.type === 'entry' && !row.isLast}
        renderItem={(row) => <BookRow row={row} />}
        empty={state.status === 'failed' ? <JobProgress state={state} /> : notListed}
        footer={exportButtons}
      />
      <JobSheet job={job} onClose={() => setJob(null)} />
    </>
  );
}
