import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CenteredHeading } from '../../components/CenteredHeading';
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
      <CenteredHeading
        title="Find flips near you"
        message="Quidflip uses your location to show bargains you can collect, and only while the app is open. Sellers never see it."
        style={[styles.text, !isCompact && styles.regularText]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  text: { paddingTop: spacing.sm },
  regularText: { minHeight: 156 },
});
