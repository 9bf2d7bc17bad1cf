import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { radii, spacing, useTheme } from '../../libs/theme';
import { applyCodeEdit, CODE_LENGTH } from '../../libs/utils/sign-in.utils';

const MAX_DIGIT_FONT_SCALE = 1.6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the boxes, so autofill and paste work natively. */
export const CodeInput = ({ code, hasError, onChange }: CodeInputProps) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const getBorderColor = (index: number): string => {
    if (hasError) {
      return colors.loss;
    }
    if (isFocused && index === code.length) {
      return colors.accent;
    }
    return index < code.length ? colors.text : colors.controlOutline;
  };

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, { borderColor: getBorderColor(index) }]}
          >
            <AppText
              variant="heading"
              maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
            >
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={text => onChange(applyCodeEdit(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          { color: colors.background },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { alignSelf: 'center', width: '100%', maxWidth: 328 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.button,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The tiny
  // font makes every tap place the caret after the last digit.
  input: { opacity: 0.02, fontSize: 1 },
});
