import { StyleSheet, View } from 'react-native';

import type { ListingResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/flip/Section';
import { IconBadge } from '../../components/IconBadge';
import { Panel } from '../../components/Panel';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useServices } from '../../libs/hooks/useServices';
import { spacing, useTheme } from '../../libs/theme';
import { formatDistance } from '../../libs/utils/distance.utils';

const AREA_RADIUS_METERS = 800;

interface ListingAreaProps {
  listing: ListingResponse;
  distanceMiles: number;
}

export const ListingArea = ({ listing, distanceMiles }: ListingAreaProps) => {
  const { colors } = useTheme();
  const { AreaMap } = useServices();
  const isOffline = useIsOffline();
  return (
    <Section title="Where it is">
      <Panel style={styles.panel}>
        {AreaMap && !isOffline && (
          <View accessible role="img" aria-label="Map of the approximate area">
            <AreaMap
              center={{ lat: listing.lat, lng: listing.lng }}
              radiusMeters={AREA_RADIUS_METERS}
              strokeColor={colors.accent}
              fillColor={colors.mapArea}
              style={styles.map}
            />
          </View>
        )}
        <View accessible style={styles.distance}>
          <IconBadge icon="location-outline" size={40} />
          <View style={styles.text}>
            <AppText variant="subheadStrong">
              {formatDistance(distanceMiles)} away
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              Approximate, in a straight line
            </AppText>
          </View>
        </View>
      </Panel>
    </Section>
  );
};

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  map: { height: 150 },
  distance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
