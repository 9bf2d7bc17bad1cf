import { StyleSheet, View } from 'react-native';

import { spacing } from '../libs/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BenefitListProps {
  benefits: readonly string[];
}

export const BenefitList = ({ benefits }: BenefitListProps) => (
  <View style={styles.list}>
    {benefits.map(benefit => (
      <View key={benefit} style={styles.row}>
        <Icon name="checkmark-circle" size={22} color="accent" />
        <AppText variant="subhead" style={styles.text}>
          {benefit}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flexShrink: 1 },
});
