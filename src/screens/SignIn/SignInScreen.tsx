import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormHeading } from '../../components/FormHeading';
import { Header } from '../../components/Header';
import { LinkRow } from '../../components/LinkRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useApiClient } from '../../libs/hooks/useApiClient';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useLegalLinks } from '../../libs/hooks/useLegalLinks';
import { useSession } from '../../libs/hooks/useSession';
import { spacing } from '../../libs/theme';
import { getErrorCode } from '../../libs/utils/error.utils';
import { getSignInErrorMessage } from '../../libs/utils/sign-in.utils';
import { requestSignInCode } from '../../services/sign-in.service';
import type { RootScreenProps } from '../../types/navigation.types';

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like sam@example.com.';

const EMAIL_MESSAGES_BY_CODE: Record<string, string> = {
  invalid_request: INVALID_EMAIL_MESSAGE,
  email_refused: "We can't send email to that address. Check the spelling.",
};

const SIGN_OUT_MESSAGES = {
  expired: "You've been signed out. Sign in to pick up where you left off.",
  storage_failure: "This phone couldn't read your sign-in. Sign in again.",
  signed_out: null,
};

const signInSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email(INVALID_EMAIL_MESSAGE)),
});

export const SignInScreen = ({ navigation }: RootScreenProps<'SignIn'>) => {
  const client = useApiClient();
  const isOffline = useIsOffline();
  const legalLinks = useLegalLinks();
  const { signOutReason } = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const codeRequest = useMutation({
    mutationFn: (email: string) => requestSignInCode(client, email),
    onSuccess: (resendDelaySeconds, email) =>
      navigation.navigate('VerifyCode', { email, resendDelaySeconds }),
    // The keyboard would cover the error banner.
    onError: () => Keyboard.dismiss(),
  });

  const handleSend = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(email);
    }
  });

  const handleChangeEmail = (email: string) => {
    field.onChange(email);
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  };

  const emailError = EMAIL_MESSAGES_BY_CODE[getErrorCode(codeRequest.error)];
  const hasRequestFailed = codeRequest.isError && !emailError;
  const notice = isOffline
    ? "You're offline. Connect to sign in."
    : signOutReason && SIGN_OUT_MESSAGES[signOutReason];

  return (
    <Screen
      scrollable
      contentStyle={styles.content}
      header={
        <Header
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      }
      footer={
        <Button
          label={hasRequestFailed ? 'Retry' : 'Send code'}
          loading={codeRequest.isPending}
          onPress={() => handleSend()}
        />
      }
    >
      <FormHeading illustration={<Logo size={96} />} title="Sign in or sign up">
        We'll email you a code, so your saves and unlocks stay with you.
      </FormHeading>
      <TextField
        ref={field.ref}
        label="Email"
        icon="mail-outline"
        placeholder="you@example.com"
        value={field.value}
        error={fieldState.error?.message ?? emailError}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={handleChangeEmail}
        onSubmitEditing={() => handleSend()}
      />
      {hasRequestFailed ? (
        <Banner
          tone="loss"
          icon="alert-circle-outline"
          message={getSignInErrorMessage(codeRequest.error)}
        />
      ) : (
        notice && <Banner icon="information-circle-outline" message={notice} />
      )}
      <View>
        <AppText variant="footnote" color="textSecondary" align="center">
          By continuing you agree to our terms.
        </AppText>
        <LinkRow links={legalLinks} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
