import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {LucideIcon} from 'lucide-react-native';
import {
  useContext,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {fonts, radii, spacing, typography} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {IsInSheetContext} from './Sheet';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const {colors, colorScheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant="label"
          color="secondaryText"
          style={styles.label}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {icon && <Icon icon={icon} color="secondaryText" />}
        <Input
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: spacing.xs},
  label: {paddingHorizontal: spacing.xs},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: {textAlignVertical: 'top'},
}));
