import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  IconWell,
  ListCard,
  Section,
  StatusPill,
  Touchable,
  useAction,
  useConfirmDeletion,
} from '../../components';
import {
  computeSketchChanges,
  getContentBox,
  listMarks,
  SKETCH_SIZE,
} from '../../domain/drawing/sketch';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { listSketchPaths, saveSketchChanges } from '../../services/sketch/roofSketch';
import { radii, sizes, spacing } from '../../theme';
import { PAPER_COLOR } from '../drawing/ink';
import { MarksSvg } from '../drawing/MarksSvg';
import { useHasUnsavedEdits } from '../drawing/useEditHistory';
import { getSketchDraftKey } from './sketchDraft';
import { useShareSketch } from './useShareSketch';

export function RoofSketchCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const { t } = useTranslation(['sketch', 'drawing', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const confirmDeletion = useConfirmDeletion();
  const title = useRecordLabels().getEntityLabel('roofSketch');
  const paths = useLocalQuery(listSketchPaths, propertyId);
  const marks = useMemo(() => listMarks(paths ?? []), [paths]);
  const contentBox = useMemo(() => (marks.length > 0 ? getContentBox(marks) : null), [marks]);
  const hasUnsavedEdits = useHasUnsavedEdits(getSketchDraftKey(propertyId));
  const { captureElement, shareSketch } = useShareSketch(propertyId, marks);
  // Removes only the marks that this device knows, so a colleague's unseen ones survive.
  const deleteSketch = useAction(async () => {
    const texts = { title: t('deleteTitle'), message: t('deleteMessage') };
    if (!paths || !(await confirmDeletion(texts))) return;
    await saveSketchChanges(session, propertyId, computeSketchChanges(paths, []));
  });
  if (!paths) return null;

  const status = hasUnsavedEdits
    ? ({ label: t('drawing:unsaved'), tone: 'warning' } as const)
    : undefined;
  const openEditor = (): void => navigation.navigate('RoofSketch', { propertyId });

  if (!contentBox) {
    return (
      <Section title={title}>
        <ListCard
          icon={Edit2}
          title={t('create')}
          detail={t('createDetail')}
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
        <View>
          <Touchable aria-label={t('open')} onPress={openEditor} style={styles.preview}>
            <MarksSvg marks={marks} canvasSize={SKETCH_SIZE} box={contentBox} />
            <View style={styles.rightCorner}>
              <IconWell icon={Edit2} size={sizes.touchTarget} />
            </View>
          </Touchable>
          <View style={styles.leftCorner}>
            <IconButton icon={Trash} variant="danger" label={t('delete')} onPress={deleteSketch} />
          </View>
        </View>
        {status && <StatusPill {...status} />}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 280,
    padding: spacing.sm,
    paddingBottom: sizes.touchTarget + spacing.md,
    borderRadius: radii.card,
    backgroundColor: PAPER_COLOR,
  },
  leftCorner: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  rightCorner: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
