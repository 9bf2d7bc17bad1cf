import { StyleSheet, Switch, View } from 'react-native';

import type { SearchResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useSaveSearch } from '../../libs/hooks/useSearches';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../libs/theme';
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

  const handleChange = (alertsEnabled: boolean) => {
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
    <View style={styles.row}>
      <Icon
        name={isEnabled ? 'notifications' : 'notifications-outline'}
        size={18}
        color={isEnabled ? 'text' : 'textSecondary'}
      />
      <AppText
        aria-hidden
        variant="subhead"
        color={isEnabled ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        Email alerts
      </AppText>
      <Switch
        aria-label={`Email alerts for ${search.query}`}
        value={isEnabled}
        disabled={update.isPending}
        hitSlop={spacing.md}
        thumbColor={colors.switchThumb}
        trackColor={{ false: colors.controlOutline, true: colors.accent }}
        ios_backgroundColor={colors.controlOutline}
        onValueChange={handleChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
  },
  label: { flex: 1 },
});
