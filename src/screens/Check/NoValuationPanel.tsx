import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { CheckResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { spacing } from '../../libs/theme';
import { getNoValuationWording } from './no-valuation.utils';

interface NoValuationPanelProps {
  check: CheckResponse;
  onWordSelect: (word: string) => void;
}

export const NoValuationPanel = ({
  check,
  onWordSelect,
}: NoValuationPanelProps) => {
  const { title, advice } = getNoValuationWording(check);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${advice}`);
  }, [check.id, title, advice]);

  return (
    <Panel background="accentTint" style={styles.panel}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText variant="subhead" color="onAccentTint">
        {advice}
      </AppText>
      {check.suggestedWords.length > 0 && (
        <View style={styles.words}>
          {check.suggestedWords.map(word => (
            <Chip
              key={word}
              label={word}
              aria-label={`Add ${word}`}
              icon="add"
              tone="card"
              onPress={() => onWordSelect(word)}
            />
          ))}
        </View>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginBottom: -spacing.xs,
  },
});
