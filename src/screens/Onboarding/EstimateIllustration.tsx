import { StyleSheet, View } from 'react-native';

import PhonePicture from '../../../assets/onboarding/phone.svg';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IllustrationFrame } from '../../components/IllustrationFrame';
import { spacing, useTheme } from '../../libs/theme';
import { ExampleCard, ExampleText } from './ExampleCard';

const CHECKLIST = [
  { text: 'Same model as the sales', hasPassed: true },
  { text: 'Switches on and charges', hasPassed: true },
  { text: 'Not locked to an account', hasPassed: true },
  { text: 'Screen is cracked', hasPassed: false },
];

export const EstimateIllustration = () => {
  const { cardShadow } = useTheme();
  return (
    <IllustrationFrame label="Example: a close look at a phone flagged as faulty finds a cracked screen.">
      <ExampleCard Picture={PhonePicture} style={styles.card}>
        {CHECKLIST.map(({ text, hasPassed }) => (
          <View key={text} style={styles.row}>
            <Icon
              name={hasPassed ? 'checkmark-circle' : 'alert-circle'}
              color={hasPassed ? 'profit' : 'loss'}
              size={20}
            />
            <ExampleText variant={hasPassed ? 'subhead' : 'subheadStrong'}>
              {text}
            </ExampleText>
          </View>
        ))}
      </ExampleCard>
      <Chip
        label="May be faulty"
        icon="warning"
        tone="issue"
        maxFontSizeMultiplier={1}
        style={[styles.issue, cardShadow]}
      />
    </IllustrationFrame>
  );
};

const styles = StyleSheet.create({
  card: { transform: [{ rotate: '2deg' }] },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  issue: {
    position: 'absolute',
    top: 44,
    right: 16,
    transform: [{ rotate: '7deg' }, { scale: 1.1 }],
  },
});
