import { useFormikContext } from 'formik';
import TaskSquare from 'iconsax-react-nativejs/dist/cjs/TaskSquare';
import { useState, type ReactElement } from 'react';
import {
  Button,
  CheckIcon,
  CheckRow,
  DraftNotice,
  EmptyState,
  FlameIcon,
  GridScreen,
  MenuSection,
  useAction,
  useConfirm,
} from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import {
  assessCheckStart,
  listOpenInstallations,
  type CheckedHouse,
} from '../../domain/statutoryChecks/checkFindings';
import { listCheckStops } from '../../domain/statutoryChecks/checkStops';
import { useTranslation } from '../../hooks/useTranslation';
import { CheckFoot } from './CheckFoot';
import type { CheckValues } from './checkForm';
import { CheckHead } from './CheckHead';
import { InstallationCheckCard } from './InstallationCheckCard';
import { InstallationSheet, type InstallationPrompt } from './InstallationSheet';
import { useCheckMarks } from './useCheckMarks';

interface CheckListProps {
  title: string;
  subtitle: string;
  house: CheckedHouse;
  forms: readonly EntityRecord<'acceptanceForm'>[];
}

/** The way through the house. It lies inside the check's `DraftForm`. */
export function CheckList({ house, forms, ...header }: CheckListProps): ReactElement {
  const { t } = useTranslation('statutoryChecks');
  const confirm = useConfirm();
  const { values, isValid, isSubmitting, submitCount, submitForm } =
    useFormikContext<CheckValues>();
  const { setChecked } = useCheckMarks();
  const [prompt, setPrompt] = useState<InstallationPrompt | null>(null);
  const { kind, checkedIds } = values;
  const start = assessCheckStart(house, values);
  const stops = listCheckStops(house, values, start.earlierParts);
  const remainingIds = stops
    .filter(({ id, seenOn }) => !seenOn && !checkedIds.includes(id))
    .map(({ id }) => id);

  const finishCheck = useAction(async () => {
    const openCount = listOpenInstallations(values, house).length;
    const isPartial = isValid && checkedIds.length > 0 && openCount > 0;
    const isConfirmed =
      !isPartial ||
      (await confirm({
        title: t('openCount', { count: openCount }),
        message: t('editor.partialMessage'),
        confirmLabel: t('editor.finishPartial'),
      }));
    if (isConfirmed) await submitForm();
  });

  return (
    <>
      <GridScreen
        {...header}
        // A field with an error stands at the top.
        scrollResetKey={String(submitCount)}
        listHeader={
          <>
            <DraftNotice />
            <CheckHead start={start} forms={forms} />
            {kind === 'survey' && stops.length > 0 && (
              <Button
                variant="secondary"
                icon={TaskSquare}
                label={t(checkedIds.length > 0 ? 'editor.restFine' : 'editor.allFine')}
                isDisabled={remainingIds.length === 0}
                onPress={() => setChecked(remainingIds, true)}
              />
            )}
          </>
        }
        items={stops}
        getKey={({ id }) => id}
        renderItem={({ id, installation, unit, seenOn }) =>
          installation ? (
            <InstallationCheckCard
              installation={installation}
              house={house}
              seenOn={seenOn}
              onPrompt={setPrompt}
            />
          ) : (
            <MenuSection>
              <CheckRow
                label={unit.label}
                detail={t('editor.flatEntered')}
                value={checkedIds.includes(id)}
                onChange={(isEntered) => setChecked([id], isEntered)}
              />
            </MenuSection>
          )
        }
        empty={
          <EmptyState
            icon={FlameIcon}
            title={t('editor.emptyTitle')}
            message={t('editor.emptyMessage')}
          />
        }
        listFooter={<CheckFoot house={house} />}
        footer={
          <Button
            label={t('editor.finish')}
            icon={CheckIcon}
            isBusy={isSubmitting}
            onPress={finishCheck}
          />
        }
      />
      {prompt && (
        <InstallationSheet
          prompt={prompt}
          defects={house.defects}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
