import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  CheckIcon,
  IconButton,
  RestoredDraftBanner,
  useBusyAction,
  useToast,
} from '../../components';
import type { Mark, TextMark } from '../../domain/drawing/marks';
import {
  applyTrace,
  replaceMark,
  type Drawing,
  type ToolSettings,
  type Trace,
} from '../../domain/drawing/tools';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import { DrawingSurface } from './DrawingSurface';
import { DrawingToolbar, type Toolset } from './DrawingToolbar';
import { MediaScreen } from './MediaScreen';
import { TextSheet } from './TextSheet';
import { RedoIcon, UndoIcon } from './toolIcons';
import type { HistoryControls } from './useEditHistory';

interface DrawingEditorProps {
  title: string;
  drawing: Drawing;
  background: ReactNode;
  toolset: Toolset;
  history: HistoryControls;
  /** Buttons in the header. */
  actions?: ReactNode;
  /** Buttons after the tools. */
  commands?: ReactNode;
  onMarksChange(marks: Mark[]): void;
  onSave(): Promise<void>;
}

export function DrawingEditor({
  title,
  drawing,
  background,
  toolset,
  history,
  actions,
  commands,
  onMarksChange,
  onSave,
}: DrawingEditorProps): ReactElement {
  const { t } = useTranslation(['drawing', 'common']);
  const navigation = useNavigation();
  const { cryptography } = usePlatform();
  const { showToast } = useToast();
  const [textToEdit, setTextToEdit] = useState<TextMark | null>(null);
  const [settings, setSettings] = useState<ToolSettings>({
    tool: 'pen',
    color: toolset.colors[0],
    weight: 'medium',
    stamp: 'chimney',
  });

  const [saveDrawing, isSaving] = useBusyAction(async () => {
    await onSave();
    showToast(t('common:saved'));
    if (navigation.isFocused()) navigation.goBack();
  });

  function handleTrace(trace: Trace): void {
    const result = applyTrace(drawing, settings, trace, cryptography.createUuid());
    if (!result) return;
    if ('marks' in result) onMarksChange(result.marks);
    else setTextToEdit(result.textToEdit);
  }

  function finishText(mark: TextMark, text: string): void {
    setTextToEdit(null);
    if (text === mark.text) return;
    const replacement = text ? { ...mark, id: cryptography.createUuid(), text } : null;
    onMarksChange(replaceMark(drawing.marks, mark.id, replacement));
  }

  // An edit made while the editor saves would be missing from the result.
  const lockStyle = isSaving && styles.locked;

  return (
    <>
      <MediaScreen
        title={title}
        subtitle={t(`hints.${settings.tool}`, {
          stamp: t(`stamps.${settings.stamp}`),
        })}
        actions={actions}
        notice={
          history.isRestored && (
            <RestoredDraftBanner onDiscard={history.discardEdits} onClose={history.keepEdits} />
          )
        }
        controls={
          <View style={lockStyle}>
            <DrawingToolbar
              toolset={toolset}
              settings={settings}
              onChange={setSettings}
              commands={commands}
            >
              <IconButton
                icon={UndoIcon}
                variant="neutral"
                label={t('undo')}
                isDisabled={!history.canUndo}
                onPress={history.undoEdit}
              />
              <IconButton
                icon={RedoIcon}
                variant="neutral"
                label={t('redo')}
                isDisabled={!history.canRedo}
                onPress={history.redoEdit}
              />
              <View style={styles.filling}>
                <Button
                  isCompact
                  icon={CheckIcon}
                  label={t('common:save')}
                  isBusy={isSaving}
                  onPress={saveDrawing}
                />
              </View>
            </DrawingToolbar>
          </View>
        }
      >
        <View style={[styles.filling, lockStyle]}>
          <DrawingSurface
            {...drawing}
            label={t('surface')}
            background={background}
            settings={settings}
            onTrace={handleTrace}
          />
        </View>
      </MediaScreen>
      {textToEdit && (
        <TextSheet
          initialText={textToEdit.text}
          onFinish={(text) => finishText(textToEdit, text)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 }, locked: { pointerEvents: 'none' } });
