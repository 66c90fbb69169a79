import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow, CheckIcon, ListCard, ProgressRing } from '../../components';
import {
  getInspectionProgress,
  listAllFineTargets,
  type DetectorGroup,
} from '../../domain/detectors/inspection';
import { joinDetails } from '../../domain/text/joinDetails';
import { useTranslation } from '../../hooks/useTranslation';
import { useCreateReport } from '../documents/useCreateReport';
import { AllFineSheet } from './AllFineSheet';
import { useLogAllFine } from './useLogAllFine';

interface InspectionCardProps {
  propertyId: string;
  groups: readonly DetectorGroup[];
  today: string;
}

/** The progress of the current inspection, with the actions for the whole house. */
export function InspectionCard({ propertyId, groups, today }: InspectionCardProps): ReactElement {
  const { t } = useTranslation('detectors');
  const [createReport, isCreatingReport] = useCreateReport();
  const [logAllFine, isLogging] = useLogAllFine();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const detectors = groups.flatMap((group) => group.detectors);
  const targets = listAllFineTargets(detectors, today);
  const { doneCount, totalCount } = getInspectionProgress(groups);
  const flatCount = groups.filter(({ unit }) => unit !== null).length;
  const defectCount = detectors.filter(({ defectiveSince }) => defectiveSince !== null).length;
  const progressText = t('progress', { done: doneCount, total: totalCount });

  return (
    <>
      <ListCard
        leading={
          <ProgressRing
            progress={doneCount / totalCount}
            label={progressText}
            tone={doneCount === totalCount ? 'good' : 'accent'}
            size={38}
          />
        }
        title={progressText}
        detail={joinDetails([
          flatCount > 0 && t('flatCount', { count: flatCount }),
          t('detectorCount', { count: detectors.length }),
          defectCount > 0 && t('defectCount', { amount: defectCount }),
        ])}
        footer={
          <ButtonRow>
            {targets.length > 0 && (
              <Button
                isCompact
                icon={CheckIcon}
                label={t('allFine.action')}
                isBusy={isLogging}
                onPress={() => (groups.length > 1 ? setIsSheetOpen(true) : logAllFine(targets))}
              />
            )}
            <Button
              isCompact
              variant="secondary"
              icon={DocumentText}
              label={t(targets.length > 0 ? 'reportShort' : 'report')}
              accessibilityLabel={t('report')}
              isBusy={isCreatingReport}
              onPress={() => createReport({ type: 'detectorReport', propertyId })}
            />
          </ButtonRow>
        }
      />
      <AllFineSheet
        isVisible={isSheetOpen}
        targets={targets}
        units={groups.flatMap(({ unit }) => unit ?? [])}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
