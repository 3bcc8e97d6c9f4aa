import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';

import {CODE_LENGTH} from '../model/useCodeStep';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input lies over the cells, so paste and autofill work as usual. */
export function CodeInput({
  code,
  isInvalid,
  onChangeText,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const {colorScheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}>
            <AppText
              variant="display"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label="Sign-in code"
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        selection={{start: code.length, end: code.length}}
        value={code}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  active: {borderWidth: 2, borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
}));
