import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/flip/Section';
import { Panel } from '../../components/Panel';
import { radii, spacing } from '../../libs/theme';

interface MessagePreviewProps {
  /** Null while the offer or the collection time is invalid. */
  message: string | null;
}

export const MessagePreview = ({ message }: MessagePreviewProps) => (
  <Section title="Your message">
    <Panel
      background={message ? 'accentTint' : 'surface'}
      style={styles.bubble}
    >
      <AppText color={message ? 'text' : 'textSecondary'}>
        {message ?? 'Check your offer and collection time to see your message.'}
      </AppText>
    </Panel>
    <AppText variant="footnote" color="textSecondary" style={styles.advice}>
      Copy it, open the listing and paste it to the seller. Check the item
      before you pay, and never send a deposit.
    </AppText>
  </Section>
);

const styles = StyleSheet.create({
  bubble: {
    marginLeft: spacing.xxl,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
  },
  advice: { marginTop: spacing.sm },
});
