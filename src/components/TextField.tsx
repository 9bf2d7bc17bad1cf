import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { radii, spacing, typography, useTheme } from '../libs/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Replaces `hint` and outlines the field in red. */
  error?: string | null;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  error,
  hint,
  icon,
  prefix,
  suffix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.text : colors.border;

  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="subheadStrong">
        {label}
      </AppText>
      <View
        style={[
          styles.inputRow,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.loss : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        {prefix ? <AppText color="textSecondary">{prefix}</AppText> : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <ErrorText message={error} />
      {hint && !error ? (
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radii.button,
  },
  // A lineHeight would misalign single-line text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailing: { marginRight: -spacing.md },
});
