import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';

import type { SoldFlipResult } from '../../api';
import { Section } from '../../components/flip/Section';
import { PRESSED_OPACITY } from '../../libs/theme';
import { formatRelativeDay } from '../../libs/utils/date.utils';
import { ResultRow } from './ResultRow';

interface RecentSalesProps {
  sales: readonly SoldFlipResult[];
}

export const RecentSales = ({ sales }: RecentSalesProps) => {
  const navigation = useNavigation();
  return (
    <Section title="Latest sales">
      <View>
        {sales.map(({ savedFlipId, soldOn, ...result }) => (
          <Pressable
            key={savedFlipId}
            role="button"
            onPress={() => navigation.navigate('CardDetail', { savedFlipId })}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <ResultRow
              caption={`Sold ${formatRelativeDay(soldOn)}`}
              {...result}
            />
          </Pressable>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
