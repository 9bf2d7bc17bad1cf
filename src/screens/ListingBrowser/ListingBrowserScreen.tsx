import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { LoadingView } from '../../components/LoadingView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useServices } from '../../libs/hooks/useServices';
import { spacing, useTheme } from '../../libs/theme';
import { showToast } from '../../libs/utils/toast.utils';
import type { RootScreenProps } from '../../types/navigation.types';

type LoadStatus = 'loading' | 'loaded' | 'failed';

const isHttpUrl = (url: string): boolean => /^https?:\/\//i.test(url);

export const ListingBrowserScreen = ({
  navigation,
  route,
}: RootScreenProps<'ListingBrowser'>) => {
  const { url } = route.params;
  const { colors } = useTheme();
  const { WebView } = useServices();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<LoadStatus>('loading');
  const header = <Header title="Listing" onClose={navigation.goBack} />;

  if (!isHttpUrl(url)) {
    return (
      <Screen header={header}>
        <StateView
          icon="shield-outline"
          title="We can't open this link"
          message="It isn't a web address, so it may not be safe."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  // The web view also ends a load that has just failed.
  const handleLoadEnd = () =>
    setStatus(current => (current === 'failed' ? current : 'loaded'));

  const handleOpenExternally = () =>
    Linking.openURL(url).catch(() =>
      showToast('error', "We couldn't open your browser."),
    );

  return (
    <Screen
      header={header}
      footerDivider
      footer={
        <>
          <AppText
            variant="footnote"
            color="textSecondary"
            align="center"
            style={styles.hint}
          >
            Already signed in to their app or site?
          </AppText>
          <Button
            label="Open outside Quidflip"
            icon="open-outline"
            variant="secondary"
            size="small"
            onPress={handleOpenExternally}
          />
        </>
      }
    >
      {status === 'failed' ? (
        <ErrorState
          title={isOffline ? "You're offline" : "The listing didn't load"}
          message="Check your connection and try again, or open it outside Quidflip."
          onRetry={() => setStatus('loading')}
        />
      ) : (
        <WebView
          url={url}
          isUrlAllowed={isHttpUrl}
          onLoadEnd={handleLoadEnd}
          onError={() => setStatus('failed')}
          style={styles.webView}
        />
      )}
      {status === 'loading' && (
        <LoadingView label="Loading the listing" style={styles.progress}>
          <Skeleton
            height={3}
            radius={0}
            style={{ backgroundColor: colors.accent }}
          />
        </LoadingView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  webView: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
  hint: { marginBottom: spacing.xs },
});
