import { StyleSheet } from 'react-native';

import { spacing } from '../libs/theme';
import { Banner, type BannerProps } from './Banner';

type OfflineBannerProps = Partial<
  Pick<BannerProps, 'message' | 'action' | 'style'>
>;

/** Sits under the Header while a screen shows cached data. */
export const OfflineBanner = ({
  message = 'Offline — prices may be stale',
  action,
  style,
}: OfflineBannerProps) => (
  <Banner
    icon="cloud-offline-outline"
    message={message}
    action={action}
    style={[styles.banner, style]}
  />
);

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
