import { StyleSheet, View } from 'react-native';

import CameraPicture from '../../../assets/onboarding/camera.svg';
import { Divider } from '../../components/Divider';
import { IllustrationFrame } from '../../components/IllustrationFrame';
import { ExampleCard, ExampleText } from './ExampleCard';

const FIGURES = [
  { label: 'Sold for', amount: '£345.00' },
  { label: 'Asking', amount: '−£190.00' },
  { label: 'Fees and postage', amount: '−£49.46' },
];

export const ProfitIllustration = () => (
  <IllustrationFrame label="Example: a £190 camera sells for £345. After fees and postage you keep £105.54.">
    <ExampleCard Picture={CameraPicture} style={styles.card}>
      {FIGURES.map(({ label, amount }) => (
        <View key={label} style={styles.row}>
          <ExampleText variant="subhead" color="textSecondary">
            {label}
          </ExampleText>
          <ExampleText variant="subheadStrong" tabular>
            {amount}
          </ExampleText>
        </View>
      ))}
      <Divider />
      <View style={styles.row}>
        <ExampleText variant="subheadStrong">You keep</ExampleText>
        <ExampleText variant="title" color="profit" tabular>
          +£105.54
        </ExampleText>
      </View>
    </ExampleCard>
  </IllustrationFrame>
);

const styles = StyleSheet.create({
  card: { transform: [{ rotate: '3deg' }] },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
