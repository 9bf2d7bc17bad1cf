import { Pressable, StyleSheet, Switch, View } from 'react-native';

import type { SearchResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useSaveSearch } from '../../libs/hooks/useSearches';
import {
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  spacing,
  useTheme,
} from '../../libs/theme';
import { getErrorMessage } from '../../libs/utils/error.utils';
import { showToast } from '../../libs/utils/toast.utils';

interface AlertSwitchProps {
  search: SearchResponse;
}

export const AlertSwitch = ({ search }: AlertSwitchProps) => {
  const { colors } = useTheme();
  const update = useSaveSearch();
  const isEnabled = update.isPending
    ? update.variables.body.alertsEnabled
    : search.alertsEnabled;

  const handleToggle = () => {
    const alertsEnabled = !search.alertsEnabled;
    const { id, query, radiusMiles, minProfitGBP, sort } = search;
    update.mutate(
      {
        searchId: id,
        body: { query, radiusMiles, minProfitGBP, sort, alertsEnabled },
      },
      {
        onSuccess: () => {
          if (alertsEnabled) {
            showToast('success', "We'll email new flips, from 7am to 10pm");
          }
        },
        onError: error => showToast('error', getErrorMessage(error)),
      },
    );
  };

  return (
    <Pressable
      role="switch"
      aria-label={`Email alerts for ${search.query}`}
      aria-checked={isEnabled}
      disabled={update.isPending}
      onPress={handleToggle}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon
        name={isEnabled ? 'notifications' : 'notifications-outline'}
        size={18}
        color={isEnabled ? 'text' : 'textSecondary'}
      />
      <AppText
        variant="subhead"
        color={isEnabled ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        Email alerts
      </AppText>
      {/* The whole row is the touch target; the Switch only shows its state. */}
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isEnabled}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.controlOutline, true: colors.accent }}
          ios_backgroundColor={colors.controlOutline}
        />
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
