import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import type { View } from 'react-native';
import { TextField, useHeaderHeight, useLayout, useScrollIntoView } from '../../../components';
import type { EntryEvaluation } from '../../../domain/measurement/evaluateEntry';
import {
  formatDigits,
  formatLimit,
  formatQuantity,
} from '../../../domain/measurement/formatQuantity';
import { QUANTITIES, type QuantityName } from '../../../domain/measurement/quantities';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { MAX_NUMBER_LENGTH } from './applyKey';
import type { FieldFocus } from './useFieldFocus';

const PLAIN_DECIMAL_PATTERN = /^(-?\d*)[.,](\d*)$/;

interface QuantityFieldProps {
  name: QuantityName;
  text: string;
  lastValue: number | undefined;
  evaluation: EntryEvaluation;
  focus: FieldFocus;
  onChange(text: string): void;
}

/** Without text of its own it shows the calculated value, which typing replaces. */
export function QuantityField({
  name,
  text,
  lastValue,
  evaluation,
  focus,
  onChange,
}: QuantityFieldProps): ReactElement {
  const { t } = useTranslation(['measurement', 'common']);
  const { language, decimalSeparator } = useFormat();
  const { unit, min, max, decimals } = QUANTITIES[name];
  const { assessment, problems } = evaluation;
  const isActive = focus.activeName === name;
  const value = assessment.values[name];
  const localizedText = text.replace(PLAIN_DECIMAL_PATTERN, `$1${decimalSeparator}$2`);
  const calculatedText = value === undefined ? '' : formatDigits(value, decimals, language);

  function getError(): string | null {
    const problem = problems[name];
    if (isActive && text === '-') return null;
    if (problem === 'outOfRange')
      return t('form.range', {
        min: String(min).replace('-', '−'),
        max: formatLimit(name, max, language),
      });
    if (problem) return t(`common:validation.${problem}`);

    const result = assessment.results.find(({ quantity }) => quantity === name);
    if (result?.status !== 'exceeded') return null;
    return (
      getOverriddenText() ??
      t('form.aboveLimit', { limit: formatLimit(name, result.limit, language) })
    );
  }

  function getOverriddenText(): string | null {
    const enteredValue = evaluation.enteredValues[name];
    return value === undefined || enteredValue === undefined || value === enteredValue
      ? null
      : t('form.calculatedCounts', { value: formatQuantity(name, value, language) });
  }

  const error = getError();
  const lastReading =
    lastValue === undefined
      ? null
      : t('form.lastReading', { value: formatQuantity(name, lastValue, language) });

  const frame = useRef<View>(null);

  return (
    <>
      <TextField
        ref={(input) => focus.registerInput(name, input)}
        frameRef={frame}
        label={t(`quantities.${name}`)}
        unit={unit}
        value={text || isActive ? localizedText : calculatedText}
        placeholder={calculatedText}
        selection={isActive && focus.isTextSelected ? { start: 0, end: text.length } : undefined}
        error={error}
        hint={getOverriddenText() ?? lastReading}
        maxLength={MAX_NUMBER_LENGTH}
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        onFocus={() => focus.focusField(name)}
        onChange={(newText) => {
          focus.deselectText();
          onChange(newText);
        }}
      />
      {isActive && <FieldScroller frameRef={frame} text={text} />}
    </>
  );
}

/** Keeps the active field in view: typing can add an error line, and a rotation moves the field. */
function FieldScroller({
  frameRef,
  text,
}: {
  frameRef: RefObject<View | null>;
  text: string;
}): null {
  const scrollIntoView = useScrollIntoView();
  const headerHeight = useHeaderHeight();
  const { height } = useLayout();
  useEffect(
    () => scrollIntoView(frameRef.current),
    [frameRef, scrollIntoView, text, height, headerHeight],
  );
  return null;
}
