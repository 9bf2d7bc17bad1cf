import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useIsCompactLayout } from '../libs/theme';
import { Button, type ButtonProps } from './Button';
import { CenteredHeading } from './CenteredHeading';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface StateViewProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Shown between the message and the actions. */
  children?: ReactNode;
}

/** Fills a screen that has no content with the reason and the next step. */
export const StateView = ({
  icon,
  title,
  message,
  action,
  secondaryAction,
  children,
}: StateViewProps) => {
  const isCompact = useIsCompactLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCompact && styles.compact]}
    >
      <IconBadge icon={icon} size={isCompact ? 72 : 128} />
      <CenteredHeading title={title} message={message} />
      {children}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button variant="text" size="small" {...secondaryAction} />
          )}
        </View>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
  },
  compact: { gap: spacing.lg, paddingVertical: spacing.md },
  actions: { gap: spacing.xs },
});
