import {
  type AccessibilityActionEvent,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import type { SavedFlipResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { ListingPhoto } from '../../components/flip/ListingPhoto';
import { ProfitText } from '../../components/flip/ProfitText';
import { StatusChip } from '../../components/flip/StatusChip';
import { radii, spacing, useIsCompactLayout, useTheme } from '../../libs/theme';
import { formatProfitCondition } from '../../libs/utils/issue.utils';
import { formatInlineProfit, formatProfit } from '../../libs/utils/money.utils';
import {
  formatFlipSummary,
  formatPriceChange,
  getChangedAskingPrice,
  isUnavailable,
  UNAVAILABLE_LABEL,
} from '../../libs/utils/saved-flip.utils';

export const MIN_ROW_HEIGHT = 104;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'delete', label: 'Delete' },
];

interface SavedFlipCardProps {
  savedFlip: SavedFlipResponse;
  onOpen: () => void;
  onChangeStatus: () => void;
  onDelete: () => void;
}

export const SavedFlipCard = ({
  savedFlip,
  onOpen,
  onChangeStatus,
  onDelete,
}: SavedFlipCardProps) => {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { title, snapshot, listingSnapshot, actualProfitGBP } = savedFlip;
  const summary = isUnavailable(savedFlip)
    ? UNAVAILABLE_LABEL
    : formatFlipSummary(savedFlip);
  const changedAskingGBP = getChangedAskingPrice(savedFlip);
  const profitGBP = actualProfitGBP ?? snapshot.profitGBP;
  const profitCondition =
    actualProfitGBP === null ? formatProfitCondition(snapshot.issues) : '';

  const handleAccessibilityAction = ({
    nativeEvent,
  }: AccessibilityActionEvent) =>
    nativeEvent.actionName === 'delete' ? onDelete() : onOpen();

  // An accessible container would hide the status chip from screen readers.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onOpen}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: pressed ? colors.border : colors.surface },
      ]}
    >
      <View
        aria-hidden
        style={[
          isCompact ? styles.compactPhoto : styles.photo,
          isUnavailable(savedFlip) && styles.unavailable,
        ]}
      >
        <ListingPhoto
          photoUrl={listingSnapshot?.photoUrl ?? null}
          placeholderIcon={listingSnapshot ? undefined : 'pricetag-outline'}
          iconSize={32}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.body}>
        <View
          accessible
          role="button"
          aria-label={`${title}, ${summary}, ${formatProfit(
            profitGBP,
          )}${profitCondition}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.heading}
        >
          <AppText variant="button" align="left" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary" align="left">
            {summary}
          </AppText>
        </View>
        {changedAskingGBP !== null && (
          <AppText
            variant="footnoteStrong"
            color={changedAskingGBP < snapshot.askingGBP ? 'profit' : 'loss'}
          >
            {formatPriceChange(snapshot.askingGBP, changedAskingGBP)}
          </AppText>
        )}
        <View style={styles.footer}>
          <View aria-hidden style={styles.profit}>
            <ProfitText
              profitGBP={profitGBP}
              variant={isCompact ? 'button' : 'title'}
            />
            {profitCondition ? (
              <AppText variant="caption" color="textSecondary">
                {profitCondition.trim()}
              </AppText>
            ) : null}
            {actualProfitGBP !== null && (
              <AppText variant="caption" color="textSecondary">
                Estimate {formatInlineProfit(snapshot.profitGBP)}
              </AppText>
            )}
          </View>
          <StatusChip status={savedFlip.status} onPress={onChangeStatus} />
        </View>
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    minHeight: MIN_ROW_HEIGHT,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  photo: { width: MIN_ROW_HEIGHT },
  compactPhoto: { width: '25%' },
  unavailable: { opacity: 0.45 },
  body: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: 6,
    paddingLeft: spacing.md,
    paddingRight: 10,
  },
  heading: { gap: 2 },
  profit: { paddingVertical: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
