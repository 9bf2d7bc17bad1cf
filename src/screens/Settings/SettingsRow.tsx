import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { PRESSED_OPACITY, spacing, useTheme } from '../../libs/theme';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  description?: string;
  trailingIcon?: IconName;
  destructive?: boolean;
  loading?: boolean;
  onPress?: () => void;
}

export const SettingsRow = ({
  icon,
  label,
  value,
  description,
  trailingIcon,
  destructive = false,
  loading = false,
  onPress,
}: SettingsRowProps) => {
  const { colors } = useTheme();
  const color = destructive ? 'loss' : 'text';

  const content = (
    <>
      <View style={description ? styles.topIcon : null}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <View style={styles.text}>
        <View style={styles.labelRow}>
          <AppText color={color}>{label}</AppText>
          {value ? <AppText color="textSecondary">{value}</AppText> : null}
        </View>
        {description ? (
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {loading && <ActivityIndicator aria-hidden color={colors.text} />}
      {trailingIcon && (
        <Icon name={trailingIcon} size={18} color="textSecondary" />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      aria-busy={loading}
      disabled={loading}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
  topIcon: { alignSelf: 'flex-start', paddingTop: 1 },
  text: { flex: 1, gap: 2 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
