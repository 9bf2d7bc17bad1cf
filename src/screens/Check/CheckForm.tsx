import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { CheckResponse } from '../../api';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormAmountField } from '../../components/FormAmountField';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { TextField } from '../../components/TextField';
import { useCreateCheck } from '../../libs/hooks/useChecks';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import {
  createAmountSchema,
  formatAmountInput,
} from '../../libs/utils/amount.utils';
import { getErrorMessage } from '../../libs/utils/error.utils';
import { NoValuationPanel } from './NoValuationPanel';
import { RecentChecks } from './RecentChecks';
import { SuggestionList } from './SuggestionList';

const MAX_TITLE_LENGTH = 120;

const checkSchema = z.object({
  title: z
    .string()
    .trim()
    .min(2, 'Enter the brand and model.')
    .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`),
  askingGBP: createAmountSchema(),
});

const EMPTY_VALUES = { title: '', askingGBP: '' };

const MESSAGES_BY_CODE = {
  sold_prices_unavailable:
    "We can't get sold prices right now. Please try again in a moment.",
};

export const CheckForm = () => {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const createCheck = useCreateCheck();
  const scrollRef = useRef<ScrollView>(null);
  const [isSuggesting, setIsSuggesting] = useState(false);
  const [unvaluedCheck, setUnvaluedCheck] = useState<CheckResponse | null>(
    null,
  );
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(checkSchema),
    defaultValues: EMPTY_VALUES,
  });
  const title = useController({ control, name: 'title' });
  useScrollToTop(scrollRef);

  const showCheck = (check: CheckResponse) => {
    Keyboard.dismiss();
    // Resetting also stops validation on each keystroke of the next item.
    reset(
      { title: check.title, askingGBP: formatAmountInput(check.askingGBP) },
      { keepFieldsRef: true },
    );
    setIsSuggesting(false);
    setUnvaluedCheck(check.valuation ? null : check);
    if (check.valuation) {
      navigation.navigate('CheckResult', { checkId: check.id });
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  };

  const handleCheck = handleSubmit(request => {
    if (!createCheck.isPending) {
      createCheck.mutate(request, { onSuccess: showCheck });
    }
  });

  const handleTitleChange = (text: string) => {
    title.field.onChange(text);
    setIsSuggesting(true);
    setUnvaluedCheck(null);
  };

  const handleTitleClear = () => {
    reset(EMPTY_VALUES, { keepFieldsRef: true });
    setUnvaluedCheck(null);
    createCheck.reset();
    setFocus('title');
  };

  const handleSuggestionSelect = (suggestion: string) => {
    title.field.onChange(suggestion);
    setIsSuggesting(false);
    setFocus('askingGBP');
  };

  const handleWordSelect = (word: string) => {
    title.field.onChange(`${title.field.value} ${word}`);
    setUnvaluedCheck(null);
    handleCheck();
  };

  return (
    <>
      {isOffline && (
        <OfflineBanner message="Offline — reconnect to check a price" />
      )}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.form}>
          <TextField
            ref={title.field.ref}
            label="Item"
            icon="search-outline"
            placeholder="Brand and model"
            value={title.field.value}
            error={title.fieldState.error?.message}
            maxLength={MAX_TITLE_LENGTH}
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={handleTitleChange}
            onSubmitEditing={() => setFocus('askingGBP')}
            trailing={
              title.field.value !== '' && (
                <IconButton
                  icon="close-circle"
                  iconSize={20}
                  color="textSecondary"
                  label="Clear"
                  onPress={handleTitleClear}
                />
              )
            }
          />
          {unvaluedCheck && (
            <NoValuationPanel
              check={unvaluedCheck}
              onWordSelect={handleWordSelect}
            />
          )}
          {isSuggesting && (
            <SuggestionList
              text={title.field.value}
              onSelect={handleSuggestionSelect}
            />
          )}
          <FormAmountField
            control={control}
            name="askingGBP"
            label="Asking price"
            onFocus={() => setIsSuggesting(false)}
            onSubmitEditing={() => handleCheck()}
          />
          <ErrorText
            message={
              createCheck.error &&
              getErrorMessage(createCheck.error, MESSAGES_BY_CODE)
            }
          />
          <Button
            label={createCheck.isError ? 'Retry' : 'Check profit'}
            disabled={isOffline}
            loading={createCheck.isPending}
            onPress={() => handleCheck()}
            style={styles.submit}
          />
        </View>
        <RecentChecks onSelect={showCheck} />
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, padding: spacing.lg, paddingTop: spacing.xs },
  form: { gap: spacing.md },
  submit: { marginTop: spacing.xs },
});
