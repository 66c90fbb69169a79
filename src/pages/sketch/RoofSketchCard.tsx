import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconWell, ListCard, Section, StatusPill, Touchable } from '../../components';
import { getContentBox, listMarks, SKETCH_SIZE } from '../../domain/drawing/sketch';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { listSketchPaths } from '../../services/sketch/roofSketch';
import { radii, spacing } from '../../theme';
import { PAPER_COLOR } from '../drawing/ink';
import { MarksSvg } from '../drawing/MarksSvg';
import { useHasUnsavedEdits } from '../drawing/useEditHistory';
import { getSketchDraftKey } from './sketchDraft';
import { useShareSketch } from './useShareSketch';

export function RoofSketchCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const { t } = useTranslation(['media', 'common']);
  const navigation = useNavigation();
  const title = useRecordLabels().getEntityLabel('roofSketch');
  const paths = useLocalQuery(listSketchPaths, propertyId);
  const marks = useMemo(() => listMarks(paths ?? []), [paths]);
  const contentBox = useMemo(() => (marks.length > 0 ? getContentBox(marks) : null), [marks]);
  const hasUnsavedEdits = useHasUnsavedEdits(getSketchDraftKey(propertyId));
  const { captureElement, shareSketch } = useShareSketch(propertyId, marks);
  if (!paths) return null;

  const status = hasUnsavedEdits
    ? ({ label: t('drawing.unsaved'), tone: 'warning' } as const)
    : undefined;
  const openEditor = (): void => navigation.navigate('RoofSketch', { propertyId });

  if (!contentBox) {
    return (
      <Section title={title}>
        <ListCard
          icon={Edit2}
          title={t('sketch.create')}
          detail={t('sketch.createDetail')}
          status={status}
          onPress={openEditor}
        />
      </Section>
    );
  }
  return (
    <View>
      {captureElement}
      <Section
        title={title}
        action={{ icon: Export, label: t('common:share'), onPress: shareSketch }}
      >
        <Touchable aria-label={t('sketch.open')} onPress={openEditor} style={styles.preview}>
          <MarksSvg marks={marks} canvasSize={SKETCH_SIZE} box={contentBox} />
          <View style={styles.corner}>
            <IconWell icon={Edit2} />
          </View>
        </Touchable>
        {status && <StatusPill {...status} />}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 240,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: PAPER_COLOR,
  },
  corner: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
