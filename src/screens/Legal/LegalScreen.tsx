import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { LEGAL_DOCUMENTS } from './legal-documents';

export const LegalScreen = ({
  navigation,
  route,
}: RootScreenProps<'Legal'>) => {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen
      scrollable
      contentStyle={styles.content}
      header={<Header title={title} onBack={navigation.goBack} />}
    >
      <Panel background="accentTint">
        <AppText variant="subheadStrong">{summary}</AppText>
      </Panel>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="bodyStrong">
            {heading}
          </AppText>
          <AppText variant="subhead" color="textSecondary">
            {text}
          </AppText>
        </View>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: spacing.xs },
});
