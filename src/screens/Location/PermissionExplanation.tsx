import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { spacing, useIsCompactLayout } from '../../libs/theme';
import { NearbyIllustration } from './NearbyIllustration';

interface PermissionExplanationProps {
  header: ReactNode;
  isLocating: boolean;
  onUseDevice: () => void;
  onEnterPostcode: () => void;
}

export const PermissionExplanation = ({
  header,
  isLocating,
  onUseDevice,
  onEnterPostcode,
}: PermissionExplanationProps) => {
  const isCompact = useIsCompactLayout();
  return (
    <Screen
      scrollable
      header={header}
      footer={
        <>
          <Button
            label="Use my location"
            icon="navigate"
            loading={isLocating}
            onPress={onUseDevice}
          />
          <Button
            label="Enter a postcode"
            variant="text"
            size="small"
            onPress={onEnterPostcode}
          />
        </>
      }
    >
      <NearbyIllustration />
      <View style={[styles.text, !isCompact && styles.regularText]}>
        <AppText role="heading" variant="heading" align="center">
          Find flips near you
        </AppText>
        <AppText
          variant={isCompact ? 'subhead' : 'body'}
          color="textSecondary"
          align="center"
        >
          Quidflip uses your location to show bargains you can collect, and only
          while the app is open. Sellers never see it.
        </AppText>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  text: { gap: spacing.sm, paddingTop: spacing.sm },
  regularText: { minHeight: 156 },
});
