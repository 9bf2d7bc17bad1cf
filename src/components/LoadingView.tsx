import { View, type ViewProps } from 'react-native';

interface LoadingViewProps extends Pick<ViewProps, 'children' | 'style'> {
  label: string;
}

/** Presents skeletons or a spinner to screen readers as one progress indicator. */
export const LoadingView = ({ label, ...viewProps }: LoadingViewProps) => (
  <View accessible role="progressbar" aria-label={label} {...viewProps} />
);
