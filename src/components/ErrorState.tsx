import { StateView } from './StateView';

interface ErrorStateProps {
  title?: string;
  message: string;
  /** Replaces `title` and `message` with the offline wording. */
  isOffline?: boolean;
  isRetrying?: boolean;
  onRetry: () => void;
}

export const ErrorState = ({
  title = "That didn't load",
  message,
  isOffline = false,
  isRetrying = false,
  onRetry,
}: ErrorStateProps) => (
  <StateView
    icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
    title={isOffline ? "You're offline" : title}
    message={
      isOffline ? "This will load as soon as you're back online." : message
    }
    action={{ label: 'Retry', loading: isRetrying, onPress: () => onRetry() }}
  />
);
