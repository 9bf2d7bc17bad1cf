import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, useTheme } from '../../libs/theme';
import { AppText } from '../AppText';

const MAX_SCORE = 100;
const MIN_HIGH_SCORE = 60;
const MIN_MEDIUM_SCORE = 40;

const SIZE = 60;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface ScoreRingProps {
  score: number;
}

export const getScoreColor = (score: number): ColorName => {
  if (score >= MIN_HIGH_SCORE) {
    return 'profit';
  }
  return score >= MIN_MEDIUM_SCORE ? 'accent' : 'loss';
};

export const ScoreRing = ({ score }: ScoreRingProps) => {
  const { colors } = useTheme();
  const arcLength = (CIRCUMFERENCE * score) / MAX_SCORE;
  return (
    <View
      accessible
      role="img"
      aria-label={`Flip score ${score} out of ${MAX_SCORE}`}
      style={styles.ring}
    >
      <View style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[getScoreColor(score)]}
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            strokeLinecap={score > 0 ? 'round' : 'butt'}
          />
        </Svg>
      </View>
      <AppText variant="heading" allowFontScaling={false} style={styles.score}>
        {score}
      </AppText>
      <AppText
        variant="overline"
        color="textSecondary"
        allowFontScaling={false}
        style={styles.caption}
      >
        Score
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { transform: [{ rotate: '-90deg' }] },
  score: { fontSize: 20, lineHeight: 22 },
  caption: { fontSize: 8, lineHeight: 10, letterSpacing: 0.2 },
});
