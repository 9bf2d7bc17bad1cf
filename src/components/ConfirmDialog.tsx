import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ModalOverlay } from './ModalOverlay';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Shows progress and keeps the dialog open. */
  loading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export const ConfirmDialog = ({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon,
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const handleCancel = () => {
    if (!loading) {
      onCancel();
    }
  };

  return (
    <ModalOverlay
      visible={visible}
      onClose={handleCancel}
      style={[styles.overlay, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <View style={[styles.dialog, { backgroundColor: colors.card }]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {icon && (
            <IconBadge
              icon={icon}
              size={56}
              tone={destructive ? 'loss' : 'accent'}
            />
          )}
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText variant="subhead" color="textSecondary" align="center">
            {message}
          </AppText>
          {/* The actions scroll too, so large text cannot hide a warning behind them. */}
          <View style={styles.actions}>
            <ErrorText message={error} align="center" style={styles.error} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              loading={loading}
              onPress={() => onConfirm()}
            />
            <Button
              label={cancelLabel}
              variant="text"
              size="small"
              disabled={loading}
              onPress={handleCancel}
            />
          </View>
        </ScrollView>
      </View>
    </ModalOverlay>
  );
};

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: radii.card,
  },
  content: {
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
  error: { marginBottom: spacing.sm },
});
