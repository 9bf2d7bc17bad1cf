import { Fragment } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from '../libs/theme';
import { AppText } from './AppText';

export interface Link {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

interface LinkRowProps {
  links: readonly Link[];
}

/** A centred line of small text buttons. */
export const LinkRow = ({ links }: LinkRowProps) => (
  <View style={styles.row}>
    {links.map(({ label, disabled, onPress }, index) => (
      <Fragment key={label}>
        {index > 0 && (
          <AppText aria-hidden variant="footnote" color="textSecondary">
            ·
          </AppText>
        )}
        <Pressable
          role="button"
          disabled={disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <AppText
            variant="footnoteStrong"
            color={disabled ? 'textSecondary' : 'text'}
          >
            {label}
          </AppText>
        </Pressable>
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
