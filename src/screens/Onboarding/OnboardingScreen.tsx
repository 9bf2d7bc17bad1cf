import { useRef, useState } from 'react';
import {
  AccessibilityInfo,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { CenteredHeading } from '../../components/CenteredHeading';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ESTIMATE_NOTICE } from '../../libs/notices';
import { HEADER_HEIGHT, spacing, useIsCompactLayout } from '../../libs/theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { EstimateIllustration } from './EstimateIllustration';
import { PageDots } from './PageDots';
import { ProfitIllustration } from './ProfitIllustration';
import { SwipeIllustration } from './SwipeIllustration';

const PAGES = [
  {
    Illustration: ProfitIllustration,
    title: 'See the profit before you buy',
    message:
      'Every card compares a local listing with what the same item really sold for.',
  },
  {
    Illustration: SwipeIllustration,
    title: 'Right to save, left to skip',
    message:
      'The best flips nearby come first, with a message ready for the seller.',
  },
  {
    Illustration: EstimateIllustration,
    title: 'Check before you buy',
    message: ESTIMATE_NOTICE,
  },
];

export const OnboardingScreen = ({
  navigation,
}: RootScreenProps<'Onboarding'>) => {
  const { width } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const nextPage = PAGES[pageIndex + 1];

  const handleScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width));

  const handleContinue = () => {
    if (!nextPage) {
      navigation.navigate('SignIn');
      return;
    }
    pagerRef.current?.scrollTo({
      x: (pageIndex + 1) * width,
      animated: !isMotionReduced,
    });
    AccessibilityInfo.announceForAccessibility(
      `${nextPage.title}. ${nextPage.message}`,
    );
  };

  return (
    <Screen
      header={
        <View style={styles.header}>
          <Logo size={34} showName />
        </View>
      }
      footer={
        <>
          <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
          <Button label="Continue" onPress={handleContinue} />
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {PAGES.map(({ Illustration, title, message }, index) => (
          <ScrollView
            key={title}
            alwaysBounceVertical={false}
            style={{ width }}
            contentContainerStyle={styles.page}
          >
            {/* A native ScrollView ignores aria-hidden. */}
            <View aria-hidden={index !== pageIndex} style={styles.page}>
              <Illustration />
              <CenteredHeading
                title={title}
                message={message}
                style={[styles.text, isCompact && styles.compactText]}
              />
            </View>
          </ScrollView>
        ))}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  page: { flexGrow: 1 },
  // minHeight keeps the titles level when the messages differ in length.
  text: {
    minHeight: 148,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  compactText: { minHeight: 108 },
});
