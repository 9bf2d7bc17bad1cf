import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { listCheckSuggestions } from '../../api';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useApiClient } from '../../libs/hooks/useApiClient';
import {
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  spacing,
  useTheme,
} from '../../libs/theme';
import { queryKeys } from '../../services/query-keys';

const DEBOUNCE_DELAY_MS = 200;
const CACHE_DURATION_MS = 60_000;
const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;

interface SuggestionListProps {
  text: string;
  onSelect: (suggestion: string) => void;
}

/** Suggestions are optional, so a failed request shows nothing. */
export const SuggestionList = ({ text, onSelect }: SuggestionListProps) => {
  const { colors, cardShadow } = useTheme();
  const client = useApiClient();
  const [query] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  const { data, isEnabled } = useQuery({
    queryKey: queryKeys.checkSuggestions(query),
    queryFn: async ({ signal }) =>
      (await listCheckSuggestions({ client, query: { query }, signal })).data,
    enabled: query.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: CACHE_DURATION_MS,
    gcTime: CACHE_DURATION_MS,
  });

  if (!isEnabled || !data?.items.length) {
    return null;
  }
  return (
    <View
      role="group"
      aria-label="Suggestions"
      style={[
        styles.list,
        cardShadow,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {data.items.slice(0, MAX_SUGGESTION_COUNT).map(suggestion => (
        <Pressable
          key={suggestion}
          role="button"
          aria-label={suggestion}
          onPress={() => onSelect(suggestion)}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <Icon name="pricetag-outline" size={18} color="accent" />
          <AppText variant="subhead" numberOfLines={2} style={styles.label}>
            {suggestion}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {
    marginTop: -spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flex: 1 },
});
