import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Issue } from '../../api';
import { ISSUE_WORDING } from '../../libs/utils/issue.utils';
import { Chip } from '../Chip';

// The chips overlay a photo of fixed size.
const MAX_FONT_SCALE = 1.3;

interface IssueChipsProps {
  issues: readonly Issue[];
  style?: StyleProp<ViewStyle>;
}

export const IssueChips = ({ issues, style }: IssueChipsProps) => (
  <View style={[styles.chips, style]}>
    {issues.map(issue => (
      <Chip
        key={issue}
        tone="issue"
        icon="warning"
        label={ISSUE_WORDING[issue].label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.chip}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { minHeight: 28, gap: 4, paddingHorizontal: 10 },
});
