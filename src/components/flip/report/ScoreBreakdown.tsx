import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScoreParts } from '../../../api';
import { spacing } from '../../../libs/theme';
import { AppText } from '../../AppText';
import { MeterBar } from '../MeterBar';
import { Note } from '../Note';
import { Section } from '../Section';

const LABEL_COLUMN_WIDTH = 124;
const POINTS_COLUMN_WIDTH = 42;

interface ScoreBarProps {
  label: string;
  points: number;
  maxPoints: number;
}

interface ScoreBreakdownProps {
  score: number;
  parts: ScoreParts;
  issueCount: number;
}

const ScoreBar = ({ label, points, maxPoints }: ScoreBarProps) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      aria-label={`${label}: ${points} out of ${maxPoints}`}
      style={styles.row}
    >
      <AppText
        variant="subhead"
        style={{ minWidth: LABEL_COLUMN_WIDTH * fontScale }}
      >
        {label}
      </AppText>
      <MeterBar
        value={points}
        maxValue={maxPoints}
        color="accent"
        style={styles.bar}
      />
      <AppText
        variant="footnote"
        color="textSecondary"
        align="right"
        tabular
        style={{ minWidth: POINTS_COLUMN_WIDTH * fontScale }}
      >
        {points}/{maxPoints}
      </AppText>
    </View>
  );
};

export const ScoreBreakdown = ({
  score,
  parts,
  issueCount,
}: ScoreBreakdownProps) => {
  const confidencePoints = Math.round(parts.confidencePoints);
  // Rounding the sum, as the server does, keeps the rows equal to the score.
  const roiPoints =
    Math.round(parts.roiPoints + parts.confidencePoints) - confidencePoints;

  return (
    <Section title={`Why it scores ${score}`}>
      <ScoreBar label="Return" points={roiPoints} maxPoints={50} />
      <ScoreBar
        label="Number of sales"
        points={confidencePoints}
        maxPoints={30}
      />
      <ScoreBar
        label="Freshness"
        points={parts.freshnessPoints}
        maxPoints={20}
      />
      {parts.penaltyPoints > 0 && (
        <View accessible style={styles.row}>
          <AppText variant="subhead" style={styles.penaltyLabel}>
            {issueCount === 1 ? '1 warning' : `${issueCount} warnings`}
          </AppText>
          <AppText variant="footnoteStrong" color="loss" tabular>
            −{parts.penaltyPoints}
          </AppText>
        </View>
      )}
      {score === 0 && (
        <Note icon="information-circle-outline">Scores don't go below 0.</Note>
      )}
      {parts.isLossCapped && (
        <Note icon="information-circle-outline">
          A flip that makes no profit scores {score} at most.
        </Note>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  bar: { flexGrow: 1, flexBasis: '30%' },
  penaltyLabel: { flex: 1 },
});
