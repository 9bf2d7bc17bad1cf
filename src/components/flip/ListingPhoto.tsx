import { useState } from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../libs/theme';
import { Icon, type IconName } from '../Icon';

interface ListingPhotoProps {
  photoUrl: string | null;
  placeholderIcon?: IconName;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** Shows a placeholder when `photoUrl` is null or fails to load. */
export const ListingPhoto = ({
  photoUrl,
  placeholderIcon = 'image-outline',
  iconSize = 72,
  style,
}: ListingPhotoProps) => {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const hasPhoto = photoUrl !== null && photoUrl !== failedUrl;

  return (
    <View
      accessible
      role="img"
      aria-label={hasPhoto ? "Seller's photo" : 'Photo unavailable'}
      style={[
        styles.frame,
        { backgroundColor: hasPhoto ? colors.skeleton : colors.accentTint },
        style,
      ]}
    >
      {hasPhoto ? (
        <Image
          aria-hidden
          source={{ uri: photoUrl }}
          resizeMode="cover"
          // Android otherwise decodes a remote photo at full size, even for a thumbnail.
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={placeholderIcon} size={iconSize} color="accent" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
