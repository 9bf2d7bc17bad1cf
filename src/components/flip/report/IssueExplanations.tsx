import { StyleSheet } from 'react-native';

import type { Issue } from '../../../api';
import { spacing } from '../../../libs/theme';
import { ISSUE_WORDING } from '../../../libs/utils/issue.utils';
import { AppText } from '../../AppText';
import { Panel } from '../../Panel';
import { IssueChips } from '../IssueChips';
import { Section } from '../Section';

interface IssueExplanationsProps {
  issues: readonly Issue[];
}

export const IssueExplanations = ({ issues }: IssueExplanationsProps) => (
  <Section title="Check before you pay">
    {issues.map(issue => (
      <Panel key={issue} accessible style={styles.panel}>
        <IssueChips issues={[issue]} />
        <AppText variant="subhead" color="textSecondary">
          {ISSUE_WORDING[issue].explanation}
        </AppText>
        <AppText variant="subheadStrong">{ISSUE_WORDING[issue].advice}</AppText>
      </Panel>
    ))}
  </Section>
);

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
});
