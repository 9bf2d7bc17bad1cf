import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListingResponse, ValuationResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { IssueChips } from '../../components/flip/IssueChips';
import { ListingPhoto } from '../../components/flip/ListingPhoto';
import { ValuationReport } from '../../components/flip/report/ValuationReport';
import type { RefetchableQuery } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { radii, spacing, useTheme } from '../../libs/theme';
import { formatAge } from '../../libs/utils/date.utils';
import { formatDistance } from '../../libs/utils/distance.utils';
import { DetailHeader } from './DetailHeader';
import { ListingArea } from './ListingArea';
import { SellerDescription } from './SellerDescription';

const PHOTO_HEIGHT_RATIO = 0.3;
const MIN_PHOTO_HEIGHT = 190;
const SHEET_OVERLAP = radii.card;
const MAX_FULL_SIZE_TITLE_LENGTH = 60;

interface DetailLayoutProps {
  title: string;
  /** Null for a flip that was recorded from a check. */
  listing: ListingResponse | null;
  distanceMiles: number | null;
  valuation: ValuationResponse;
  query: RefetchableQuery;
  unlockPrompt: ReactNode;
  actions: ReactNode;
  /** Shown between the title and the figures. */
  children: ReactNode;
}

export const DetailLayout = ({
  title,
  listing,
  distanceMiles,
  valuation,
  query,
  unlockPrompt,
  actions,
  children,
}: DetailLayoutProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const photoHeight = Math.max(
    Math.round(windowHeight * PHOTO_HEIGHT_RATIO),
    MIN_PHOTO_HEIGHT,
  );
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollY.set(event.contentOffset.y);
  });

  return (
    <Screen
      insetTop={false}
      header={
        <DetailHeader
          title={title}
          scrollY={scrollY}
          visiblePhotoHeight={photoHeight - SHEET_OVERLAP}
        />
      }
      footerDivider
      footer={<View style={styles.actions}>{actions}</View>}
    >
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <ListingPhoto
          photoUrl={listing?.photoUrl ?? null}
          placeholderIcon={listing ? undefined : 'pricetag-outline'}
          style={{ height: insets.top + photoHeight }}
        />

        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <View style={styles.heading}>
            <AppText
              role="heading"
              variant={
                title.length > MAX_FULL_SIZE_TITLE_LENGTH
                  ? 'bodyStrong'
                  : 'title'
              }
            >
              {title}
            </AppText>
            {listing && (
              <AppText variant="footnote" color="textSecondary">
                {distanceMiles !== null &&
                  `${formatDistance(distanceMiles)} · `}
                Posted {formatAge(listing.postedAt)}
              </AppText>
            )}
          </View>
          {valuation.issues.length > 0 && (
            <IssueChips issues={valuation.issues} />
          )}
          <StaleDataBanner query={query} style={styles.banner} />
          {children}
          <ValuationReport
            valuation={valuation}
            unlockPrompt={unlockPrompt}
            isLoadingSales={query.isFetching}
          >
            {listing && <SellerDescription listing={listing} />}
            {listing && distanceMiles !== null && (
              <ListingArea listing={listing} distanceMiles={distanceMiles} />
            )}
          </ValuationReport>
        </View>
      </Animated.ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.md,
    marginTop: -SHEET_OVERLAP,
    padding: spacing.xl,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  heading: { gap: 2 },
  banner: { marginHorizontal: 0, marginBottom: 0 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
