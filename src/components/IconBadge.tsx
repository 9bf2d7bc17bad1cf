import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../libs/theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  tone?: 'accent' | 'loss' | 'profit';
}

export const IconBadge = ({
  icon,
  size = 96,
  tone = 'accent',
}: IconBadgeProps) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
