import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormHeading } from '../../components/FormHeading';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { spacing } from '../../libs/theme';
import { getErrorCode, getErrorMessage } from '../../libs/utils/error.utils';
import {
  POSTCODE_MESSAGES_BY_CODE,
  type PostcodePrompt,
} from './location-messages';

const MAX_POSTCODE_LENGTH = 32;

// The server checks the format, because it also recognises foreign postcodes.
const postcodeSchema = z.object({
  postcode: z
    .string()
    .trim()
    .min(1, POSTCODE_MESSAGES_BY_CODE.invalid_postcode)
    .max(MAX_POSTCODE_LENGTH, POSTCODE_MESSAGES_BY_CODE.invalid_postcode),
});

interface PostcodeFormProps {
  header: ReactNode;
  prompt: PostcodePrompt;
  initialPostcode: string;
  update: UseMutationResult<void, Error, string>;
  /** The alternatives to a postcode, shown under the field. */
  children: ReactNode;
}

export const PostcodeForm = ({
  header,
  prompt,
  initialPostcode,
  update,
  children,
}: PostcodeFormProps) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(postcodeSchema),
    defaultValues: { postcode: initialPostcode },
  });
  const { field, fieldState } = useController({ control, name: 'postcode' });

  const handleSave = handleSubmit(({ postcode }) => {
    if (!update.isPending) {
      // The keyboard would cover the error banner.
      update.mutate(postcode, { onError: () => Keyboard.dismiss() });
    }
  });

  const handleChangePostcode = (postcode: string) => {
    field.onChange(postcode);
    if (update.isError) {
      update.reset();
    }
  };

  const postcodeError = POSTCODE_MESSAGES_BY_CODE[getErrorCode(update.error)];
  const hasRequestFailed = update.isError && !postcodeError;

  return (
    <Screen
      scrollable
      contentStyle={styles.content}
      header={header}
      footer={
        <Button
          label={hasRequestFailed ? 'Retry' : 'Use this postcode'}
          loading={update.isPending}
          onPress={() => handleSave()}
        />
      }
    >
      <FormHeading
        illustration={<IconBadge icon={prompt.icon} />}
        title={prompt.title}
      >
        {prompt.message}
      </FormHeading>
      <View style={styles.form}>
        <TextField
          ref={field.ref}
          label="Postcode"
          icon="location-outline"
          placeholder="For example, SW1A 1AA"
          value={field.value}
          error={fieldState.error?.message ?? postcodeError}
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          selectTextOnFocus
          onChangeText={handleChangePostcode}
          onSubmitEditing={() => handleSave()}
        />
        {hasRequestFailed && (
          <Banner
            tone="loss"
            icon="alert-circle-outline"
            message={getErrorMessage(update.error)}
          />
        )}
        <View>{children}</View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  form: { gap: spacing.md },
});
