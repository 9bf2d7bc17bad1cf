import { StyleSheet, View } from 'react-native';

import LogoMark from '../../assets/logo.svg';
import { spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';

interface LogoProps {
  size?: number;
  showName?: boolean;
}

export const Logo = ({ size = 30, showName = false }: LogoProps) => {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Quidflip" style={styles.logo}>
      <LogoMark width={size} height={size} color={colors.text} />
      {showName && (
        <AppText variant="heading" allowFontScaling={false}>
          Quidflip
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
