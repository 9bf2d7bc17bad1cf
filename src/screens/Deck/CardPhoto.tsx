import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Card } from '../../api';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IssueChips } from '../../components/flip/IssueChips';
import { ListingPhoto } from '../../components/flip/ListingPhoto';
import { spacing, useIsCompactLayout, useTheme } from '../../libs/theme';
import { formatAge } from '../../libs/utils/date.utils';
import { formatDistance } from '../../libs/utils/distance.utils';
import { MAX_CARD_FONT_SCALE } from './useCardLayout';

// The scrim reaches 0.55 at the title, which keeps white text at 4.5:1 on a white photo.
const TITLE_OFFSET = 0.6;
const SCRIM_STOPS = [
  { offset: 0, opacity: 0 },
  { offset: 0.1, opacity: 0.03 },
  { offset: 0.2, opacity: 0.1 },
  { offset: 0.35, opacity: 0.27 },
  { offset: TITLE_OFFSET, opacity: 0.55 },
  { offset: 0.8, opacity: 0.7 },
  { offset: 1, opacity: 0.78 },
];
// A shorter photo has room for one row of chips above the title.
const MIN_WRAPPED_CHIPS_HEIGHT = 260;

interface CardPhotoProps {
  card: Card;
}

export const CardPhoto = ({ card }: CardPhotoProps) => {
  const { listing, valuation, distanceMiles } = card;
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const gradientId = useId();
  const scrimHeight = isCompact ? 80 : 150;
  const [isShort, setIsShort] = useState(false);
  const issues =
    isShort && valuation.issues.length > 2
      ? valuation.issues.slice(0, 1)
      : valuation.issues;
  const hiddenIssueCount = valuation.issues.length - issues.length;

  return (
    <View
      testID="card-photo"
      style={styles.frame}
      onLayout={({ nativeEvent }) =>
        setIsShort(nativeEvent.layout.height < MIN_WRAPPED_CHIPS_HEIGHT)
      }
    >
      <ListingPhoto
        photoUrl={listing.photoUrl}
        iconSize={isCompact ? 44 : 88}
        style={[StyleSheet.absoluteFill, styles.photo]}
      />
      <View
        style={[
          styles.caption,
          isCompact && styles.compactCaption,
          { paddingTop: scrimHeight * TITLE_OFFSET },
        ]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient
                id={gradientId}
                gradientUnits="userSpaceOnUse"
                x1={0}
                y1={0}
                x2={0}
                y2={scrimHeight}
              >
                {SCRIM_STOPS.map(({ offset, opacity }) => (
                  <Stop
                    key={offset}
                    offset={offset}
                    stopColor={colors.photoScrim}
                    stopOpacity={opacity}
                  />
                ))}
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        <AppText
          testID="card-title"
          variant={isCompact ? 'bodyStrong' : 'title'}
          color="onPhoto"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
        >
          {listing.title}
        </AppText>
        <AppText
          variant={isCompact ? 'footnote' : 'subhead'}
          color="onPhoto"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
        >
          {formatDistance(distanceMiles)} · Posted {formatAge(listing.postedAt)}
        </AppText>
      </View>
      <View style={styles.issues}>
        <IssueChips issues={issues} style={styles.chips} />
        {hiddenIssueCount > 0 && (
          <Chip
            tone="issue"
            label={`+${hiddenIssueCount} more`}
            maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
            style={styles.moreChip}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  // Lifts the placeholder icon clear of the title.
  photo: { paddingBottom: 36 },
  caption: {
    gap: 2,

    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  compactCaption: {
    gap: 0,

    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  issues: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
  },
  chips: { flexShrink: 1 },
  moreChip: { minHeight: 28 },
});
