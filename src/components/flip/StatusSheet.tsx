import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import type { FlipStatus, SavedFlipResponse } from '../../api';
import { useUpdateSavedFlip } from '../../libs/hooks/useUpdateSavedFlip';
import { PRESSED_OPACITY, radii, spacing, useTheme } from '../../libs/theme';
import { getErrorMessage } from '../../libs/utils/error.utils';
import {
  FLIP_STATUSES,
  STATUS_LABELS,
} from '../../libs/utils/saved-flip.utils';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { ErrorText } from '../ErrorText';
import { Icon, type IconName } from '../Icon';
import { IconBadge } from '../IconBadge';

const STATUS_OPTIONS: Record<
  FlipStatus,
  { icon: IconName; description: string }
> = {
  saved: { icon: 'bookmark-outline', description: 'Still thinking about it' },
  contacted: {
    icon: 'chatbubble-outline',
    description: 'Waiting on the seller',
  },
  bought: { icon: 'bag-check-outline', description: 'Record what you paid' },
  sold: { icon: 'cash-outline', description: 'Record what you made' },
  passed: { icon: 'close', description: 'Not going ahead' },
};

interface StatusSheetProps {
  savedFlip: SavedFlipResponse;
  onClose: () => void;
}

export const StatusSheet = ({ savedFlip, onClose }: StatusSheetProps) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const update = useUpdateSavedFlip(savedFlip.id);

  const handleSelect = (status: FlipStatus) => {
    if (status === 'bought' || status === 'sold') {
      onClose();
      const routeName = status === 'bought' ? 'RecordPurchase' : 'RecordSale';
      navigation.navigate(routeName, { savedFlipId: savedFlip.id });
    } else if (status === savedFlip.status) {
      onClose();
    } else {
      update.mutate({ status }, { onSuccess: onClose });
    }
  };

  return (
    <BottomSheet
      visible
      title="Change status"
      onClose={onClose}
      footer={
        update.error && (
          <ErrorText message={getErrorMessage(update.error)} align="center" />
        )
      }
    >
      {savedFlip.status === 'sold' && (
        <AppText
          variant="footnote"
          color="textSecondary"
          style={styles.warning}
        >
          Another status takes this sale out of your profit.
        </AppText>
      )}
      <View role="radiogroup" aria-label="Status">
        {FLIP_STATUSES.map(status => {
          const isCurrent = status === savedFlip.status;
          const { icon, description } = STATUS_OPTIONS[status];
          return (
            <Pressable
              key={status}
              role="radio"
              aria-label={STATUS_LABELS[status]}
              aria-checked={isCurrent}
              accessibilityHint={description}
              disabled={update.isPending}
              onPress={() => handleSelect(status)}
              style={({ pressed }) => [
                styles.option,
                isCurrent && { backgroundColor: colors.surface },
                pressed && styles.pressed,
              ]}
            >
              <IconBadge icon={icon} size={40} />
              <View style={styles.text}>
                <AppText variant="bodyStrong">{STATUS_LABELS[status]}</AppText>
                <AppText variant="footnote" color="textSecondary">
                  {description}
                </AppText>
              </View>
              {isCurrent && <Icon name="checkmark" />}
              {update.isPending && update.variables.status === status && (
                <ActivityIndicator color={colors.text} />
              )}
            </Pressable>
          );
        })}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  warning: { marginBottom: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: 10,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.panel,
  },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flex: 1 },
});
