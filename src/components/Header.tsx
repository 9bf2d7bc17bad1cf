import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT, MIN_TOUCH_SIZE, spacing } from '../libs/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Logo } from './Logo';

const MAX_TITLE_FONT_SCALE = 1.4;

interface HeaderProps {
  title?: string;
  /** The logo is shown when neither `onBack` nor `onClose` is given. */
  onBack?: () => void;
  onClose?: () => void;
  closeLabel?: string;
  onSettings?: () => void;
  trailing?: ReactNode;
}

export const Header = ({
  title,
  onBack,
  onClose,
  closeLabel = 'Close',
  onSettings,
  trailing,
}: HeaderProps) => (
  <View style={styles.header}>
    <View style={styles.side}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          iconSize={26}
          label="Back"
          onPress={() => onBack()}
        />
      )}
      {onClose && (
        <IconButton
          icon="close"
          iconSize={26}
          label={closeLabel}
          onPress={() => onClose()}
        />
      )}
      {!onBack && !onClose && <Logo />}
    </View>
    <View style={styles.title}>
      {title ? (
        <AppText
          role="heading"
          variant="title"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
      ) : null}
    </View>
    <View style={styles.side}>
      {trailing}
      {onSettings && (
        <IconButton
          icon="settings-outline"
          iconSize={24}
          label="Settings"
          onPress={() => onSettings()}
        />
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
