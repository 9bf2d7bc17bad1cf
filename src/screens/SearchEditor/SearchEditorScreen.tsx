import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { DeleteSearchDialog } from '../../components/DeleteSearchDialog';
import { ErrorText } from '../../components/ErrorText';
import { FilterFields } from '../../components/filters/FilterFields';
import { FormExitGuard } from '../../components/FormExitGuard';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../libs/hooks/useAccount';
import { useSaveSearch } from '../../libs/hooks/useSearches';
import { spacing } from '../../libs/theme';
import { getErrorCode, getErrorMessage } from '../../libs/utils/error.utils';
import {
  filtersSchema,
  getFilterFormValues,
} from '../../libs/utils/filter.utils';
import { showToast } from '../../libs/utils/toast.utils';
import type { RootScreenProps } from '../../types/navigation.types';

const searchSchema = filtersSchema.extend({
  query: z
    .string()
    .trim()
    .min(2, 'Enter at least 2 characters.')
    .max(60, 'Use 60 characters or fewer.'),
});

const MESSAGES_BY_CODE = {
  invalid_search_query: 'Enter the name of an item, like PS5.',
  search_limit_reached: "You've reached the search limit. Delete one first.",
  not_found: 'This search has been deleted.',
};

export const SearchEditorScreen = ({
  navigation,
  route,
}: RootScreenProps<'SearchEditor'>) => {
  const search = route.params?.search;
  const { account } = useAccount();
  const save = useSaveSearch();
  const [isDeleting, setIsDeleting] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const form = useForm({
    resolver: zodResolver(searchSchema),
    defaultValues: {
      query: search?.query ?? '',
      ...getFilterFormValues(
        search ?? {
          radiusMiles: account.defaultRadiusMiles,
          minProfitGBP: 0,
          sort: 'score',
        },
      ),
    },
  });
  const query = useController({ control: form.control, name: 'query' });

  const handleSave = form.handleSubmit(values =>
    save.mutate(
      {
        searchId: search?.id,
        body: { ...values, alertsEnabled: search?.alertsEnabled ?? false },
      },
      {
        onSuccess: () => {
          showToast('success', 'Search saved');
          setIsDone(true);
        },
        onError: error => {
          const isQueryError = getErrorCode(error) === 'invalid_search_query';
          form.setError(isQueryError ? 'query' : 'root', {
            message: getErrorMessage(error, MESSAGES_BY_CODE),
          });
        },
      },
    ),
  );

  return (
    <Screen
      scrollable
      footerDivider
      contentStyle={styles.content}
      header={
        <Header
          title={search ? 'Edit search' : 'New search'}
          onClose={navigation.goBack}
          trailing={
            search && (
              <IconButton
                icon="trash-outline"
                label="Delete search"
                color="loss"
                onPress={() => setIsDeleting(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          <ErrorText
            message={form.formState.errors.root?.message}
            align="center"
            style={styles.error}
          />
          <Button
            label="Save search"
            loading={save.isPending}
            onPress={() => handleSave()}
          />
        </>
      }
    >
      <TextField
        ref={query.field.ref}
        label="Item"
        icon="search-outline"
        placeholder="PS5, Makita drill…"
        value={query.field.value}
        error={query.fieldState.error?.message}
        autoFocus={!search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={query.field.onChange}
      />
      <FormProvider {...form}>
        <FilterFields minProfitHint="At £0 you also see listings that lose money." />
      </FormProvider>
      <FormExitGuard isDirty={form.formState.isDirty} isDone={isDone} />
      {search && isDeleting && !isDone && (
        <DeleteSearchDialog
          search={search}
          onDeleted={() => setIsDone(true)}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  error: { marginBottom: spacing.xs },
});
