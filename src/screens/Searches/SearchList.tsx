import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../libs/theme';

interface SearchListProps {
  searchCount: number;
  children: ReactNode;
}

/** Scrolls to the end, where a new search appears, when `searchCount` grows. */
export const SearchList = ({ searchCount, children }: SearchListProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const previousCountRef = useRef(searchCount);
  useScrollToTop(scrollViewRef);

  const handleContentSizeChange = () => {
    if (searchCount > previousCountRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
    previousCountRef.current = searchCount;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.list}
      onContentSizeChange={handleContentSizeChange}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
