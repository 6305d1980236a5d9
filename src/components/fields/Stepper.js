import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { MAX_QUANTITY } from '../../constants/limits';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useReportInputError } from '../../context/InputErrorContext';
import { createStylesHook } from '../../hooks/useTheme';
import { showSnackbar } from '../../stores/snackbarStore';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { useInputAppearance } from './useInputAppearance';

const DIGIT_WIDTH = 11;
const MAX_FONT_SCALE = 1.3;

/**
 * A whole number that can be stepped or typed. Typed text takes effect with each keystroke; while
 * it is empty or out of range, the value is the one from before the typing. Text that is out of
 * range stays on screen, and stops the main button.
 */
export function Stepper({ label, value, onChange, min = 0, max = MAX_QUANTITY }) {
  const styles = useStyles();
  const inputAppearance = useInputAppearance();
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [draft, setDraft] = useState(null);
  const [previousValue, setPreviousValue] = useState(value);

  // A change from elsewhere, such as an Undo, replaces the typed text although the focus stays.
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== draft?.value) setDraft(null);
  }

  const isInRange = (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  const isRefused = (text) => text !== '' && !isInRange(text);
  const text = draft?.text ?? String(value);
  const rangeMessage = t('validation.numberRange', { min, max });
  useReportInputError(isRefused(text) ? rangeMessage : null);

  function changeText(nextText) {
    const initialValue = draft?.initialValue ?? value;
    const nextValue = isInRange(nextText) ? Number(nextText) : initialValue;
    setDraft({ text: nextText, value: nextValue, initialValue });
    if (nextValue !== value) onChange(nextValue);
    if (isRefused(nextText)) showSnackbar(rangeMessage);
  }

  function renderStepButton(delta, icon, labelKey) {
    const nextValue = value + delta;
    return (
      <Touchable
        aria-label={t(labelKey, { label })}
        disabled={nextValue < min || nextValue > max}
        onPress={() => {
          setDraft(null);
          onChange(nextValue);
        }}
        style={styles.target}
      >
        <View style={styles.circle}>
          <Icon name={icon} />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.track}>
      {renderStepButton(-1, 'remove', 'common.decrease')}
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={changeText}
        onBlur={() => setDraft(isRefused(text) ? draft : null)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        {...inputAppearance}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          {
            width: Math.max(MIN_TOUCH_SIZE, Math.min(text.length, 7) * DIGIT_WIDTH * fontScale + 6),
          },
          !isInRange(text) && styles.invalidInput,
        ]}
      />
      {renderStepButton(1, 'add', 'common.increase')}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 4 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  input: {
    height: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 16,
    color: colors.onSurface,
  },
  invalidInput: { color: colors.error },
}));
