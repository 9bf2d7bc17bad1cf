import { StyleSheet, View } from 'react-native';

import HeadphonesPicture from '../../../assets/onboarding/headphones.svg';
import { Icon } from '../../components/Icon';
import { IllustrationFrame } from '../../components/IllustrationFrame';
import { radii, spacing, useTheme } from '../../libs/theme';
import { ExampleCard, ExampleText } from './ExampleCard';

export const SwipeIllustration = () => {
  const { colors, cardShadow } = useTheme();
  const pillStyle = [styles.pill, cardShadow];
  return (
    <IllustrationFrame label="Example: a card for headphones is swiped right, towards Save.">
      <ExampleCard Picture={HeadphonesPicture} style={styles.card}>
        <View>
          <ExampleText variant="bodyStrong">Wireless headphones</ExampleText>
          <ExampleText variant="footnote" color="textSecondary">
            1.8 miles · Flip score 74
          </ExampleText>
        </View>
        <ExampleText variant="profit" color="profit" tabular>
          +£68.58
        </ExampleText>
      </ExampleCard>
      <View
        style={[pillStyle, styles.skip, { backgroundColor: colors.primary }]}
      >
        <Icon name="arrow-back" size={20} color="onPrimary" />
        <ExampleText variant="bodyStrong" color="onPrimary">
          Skip
        </ExampleText>
      </View>
      <View
        style={[pillStyle, styles.save, { backgroundColor: colors.accent }]}
      >
        <ExampleText variant="bodyStrong" color="onAccent">
          Save
        </ExampleText>
        <Icon name="arrow-forward" size={20} color="onAccent" />
      </View>
    </IllustrationFrame>
  );
};

const styles = StyleSheet.create({
  card: { transform: [{ translateX: 12 }, { rotate: '8deg' }] },
  pill: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  skip: { top: 150, left: 10, transform: [{ rotate: '-8deg' }] },
  save: { top: 206, right: 10, transform: [{ rotate: '8deg' }] },
});
