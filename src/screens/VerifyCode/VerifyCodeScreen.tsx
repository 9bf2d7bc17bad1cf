import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { verifyCode } from '../../api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { FormHeading } from '../../components/FormHeading';
import { Header } from '../../components/Header';
import { IconBadge } from '../../components/IconBadge';
import { LoadingView } from '../../components/LoadingView';
import { Screen } from '../../components/Screen';
import { useApiClient } from '../../libs/hooks/useApiClient';
import { useServices } from '../../libs/hooks/useServices';
import { useSession } from '../../libs/hooks/useSession';
import { spacing, useTheme } from '../../libs/theme';
import { getErrorCode } from '../../libs/utils/error.utils';
import {
  CODE_LENGTH,
  getSignInErrorMessage,
} from '../../libs/utils/sign-in.utils';
import { showToast } from '../../libs/utils/toast.utils';
import { requestSignInCode } from '../../services/sign-in.service';
import type { RootScreenProps } from '../../types/navigation.types';
import { CodeInput } from './CodeInput';
import { useCountdown } from './useCountdown';

// After one of these errors, sending the same code again cannot succeed.
const REFUSAL_CODES = [
  'invalid_code',
  'code_expired',
  'too_many_attempts',
  'too_many_failures',
];

const isCodeRefusal = (error: unknown): boolean =>
  REFUSAL_CODES.includes(getErrorCode(error));

const formatCountdown = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const VerifyCodeScreen = ({
  navigation,
  route,
}: RootScreenProps<'VerifyCode'>) => {
  const { email, resendDelaySeconds } = route.params;
  const client = useApiClient();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { signIn } = useSession();
  const { remainingSeconds, restartCountdown } =
    useCountdown(resendDelaySeconds);
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: async (completeCode: string) => {
      const body = { email, code: completeCode };
      await signIn((await verifyCode({ client, body })).data);
    },
    onError: error => {
      haptics.triggerFeedback('error');
      if (!isCodeRefusal(error)) {
        // KeyboardAvoidingView ignores a keyboard that Sign-in left open, so it would cover Retry.
        Keyboard.dismiss();
      }
    },
  });

  const resend = useMutation({
    mutationFn: () => requestSignInCode(client, email),
    onSuccess: delaySeconds => {
      restartCountdown(delaySeconds);
      setCode('');
      verification.reset();
      showToast('success', 'New code sent');
    },
  });

  const handleChangeCode = (nextCode: string) => {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    resend.reset();
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    } else {
      verification.reset();
    }
  };

  const isRefused = isCodeRefusal(verification.error);
  const error = resend.error ?? verification.error;

  return (
    <Screen
      scrollable
      contentStyle={styles.content}
      header={<Header onBack={navigation.goBack} />}
      footer={
        verification.isError &&
        !isRefused && (
          <Button label="Retry" onPress={() => verification.mutate(code)} />
        )
      }
    >
      <FormHeading
        illustration={<IconBadge icon="mail-outline" />}
        title="Check your email"
      >
        We sent a six-digit code to{'\n'}
        <AppText variant="bodyStrong">{email}</AppText>
      </FormHeading>
      <View style={styles.form}>
        <CodeInput
          code={code}
          hasError={isRefused}
          onChange={handleChangeCode}
        />
        {verification.isPending ? (
          <LoadingView label="Checking code">
            <ActivityIndicator aria-hidden color={colors.accent} />
          </LoadingView>
        ) : (
          <View>
            <ErrorText
              message={error && getSignInErrorMessage(error)}
              align="center"
            />
            {remainingSeconds > 0 ? (
              <AppText
                variant="subhead"
                color="textSecondary"
                align="center"
                tabular
                style={styles.countdown}
              >
                Send a new code in {formatCountdown(remainingSeconds)}
              </AppText>
            ) : (
              <Button
                label="Send a new code"
                variant="text"
                size="small"
                loading={resend.isPending}
                onPress={() => resend.mutate()}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  form: { gap: spacing.lg },
  countdown: { paddingVertical: spacing.md },
});
