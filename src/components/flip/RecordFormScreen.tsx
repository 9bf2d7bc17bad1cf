import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../libs/theme';
import { getErrorMessage } from '../../libs/utils/error.utils';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { FormExitGuard } from '../FormExitGuard';
import { Header } from '../Header';
import { LoadingView } from '../LoadingView';
import { QueryFallback, type RefetchableQuery } from '../QueryFallback';
import { Screen } from '../Screen';
import { Skeleton } from '../Skeleton';
import { ListingPhoto } from './ListingPhoto';

const PHOTO_SIZE = 56;

const MESSAGES_BY_CODE = {
  invalid_record_date: "Check the date. It can't be in the future.",
  not_found: 'This flip has been deleted.',
};

export type RecordMutationState = Pick<
  UseMutationResult,
  'error' | 'isPending' | 'isSuccess'
>;

interface RecordFormScreenProps {
  title: string;
  item: { title: string; caption: string; photoUrl: string | null };
  submitLabel: string;
  mutation: RecordMutationState;
  isDirty: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

interface RecordFallbackScreenProps {
  title: string;
  query: RefetchableQuery;
}

/** The layout of the purchase and sale forms. It closes when `mutation` succeeds. */
export const RecordFormScreen = ({
  title,
  item,
  submitLabel,
  mutation,
  isDirty,
  onSubmit,
  children,
}: RecordFormScreenProps) => {
  const navigation = useNavigation();
  return (
    <Screen
      scrollable
      footerDivider
      contentStyle={styles.content}
      header={<Header title={title} onClose={navigation.goBack} />}
      footer={
        <>
          <ErrorText
            message={
              mutation.error &&
              getErrorMessage(mutation.error, MESSAGES_BY_CODE)
            }
            align="center"
            style={styles.error}
          />
          <Button
            label={submitLabel}
            loading={mutation.isPending || mutation.isSuccess}
            onPress={() => onSubmit()}
          />
        </>
      }
    >
      <View style={styles.item}>
        <ListingPhoto
          photoUrl={item.photoUrl}
          placeholderIcon="pricetag-outline"
          iconSize={24}
          style={styles.photo}
        />
        <View accessible style={styles.itemText}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {item.caption}
          </AppText>
        </View>
      </View>
      {children}
      <FormExitGuard isDirty={isDirty} isDone={mutation.isSuccess} />
    </Screen>
  );
};

/** Replaces a form until `query` has the item. */
export const RecordFallbackScreen = ({
  title,
  query,
}: RecordFallbackScreenProps) => {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} onClose={navigation.goBack} />}>
      <QueryFallback
        query={query}
        skeleton={
          <LoadingView
            label="Loading"
            style={[styles.content, styles.skeleton]}
          >
            <Skeleton width="70%" height={PHOTO_SIZE} radius={radii.button} />
            <Skeleton height={80} radius={radii.button} />
            <Skeleton height={80} radius={radii.button} />
          </LoadingView>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  skeleton: { paddingHorizontal: spacing.xl },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.button },
  itemText: { flex: 1 },
  error: { marginBottom: spacing.xs },
});
