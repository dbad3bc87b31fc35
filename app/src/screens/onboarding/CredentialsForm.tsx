import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Header, IconButton, Intro, Screen, Stack } from '@/components';
import { useSession } from '@/queries/session';
import { failureOf } from '@/services/failure';
import type { Credentials } from '@/services/firebase/signIn';
import { FailureNotice } from '../shared/FailureNotice';
import { credentialSchemas, EMAIL_INPUT, PASSWORD_CHARACTERS } from './credentials';

interface Props {
  title: string;
  body: string;
  action: string;
  password: keyof typeof credentialSchemas;
  submission: UseMutationResult<void, Error, Credentials>;
  onForgot?: (email: string) => void;
}

/** A whole screen that asks for an e-mail address and a password. */
export function CredentialsForm({ title, body, action, password, submission, onForgot }: Props) {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();
  const [shown, setShown] = useState(false);
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(credentialSchemas[password]),
    defaultValues: { email: useSession().account?.email ?? '', password: '' },
  });
  const submit = () => {
    if (!submission.isPending) void handleSubmit(given => submission.mutate(given))();
  };
  const worthRetrying = submission.isError && failureOf(submission.error).temporary;

  return (
    <Screen
      testID="credentials-screen"
      header={<Header onBack={() => navigation.goBack()} />}
      footer={
        <>
          <FailureNotice error={submission.error} testID="credentials-error" />
          <Button
            label={worthRetrying ? t('common:retry') : action}
            testID="credentials-submit"
            busy={submission.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Intro title={title} body={body} />
      <Stack gap="lg">
        <FormField
          {...EMAIL_INPUT}
          control={control}
          name="email"
          label={t('email')}
          testID="credentials-email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label={t('password')}
          hint={
            password === 'new'
              ? t('create.passwordHint', { count: PASSWORD_CHARACTERS })
              : undefined
          }
          testID="credentials-password"
          secureTextEntry={!shown}
          autoComplete={`${password}-password`}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
          trailing={
            <IconButton
              kind="bare"
              icon={shown ? EyeOff : Eye}
              label={t(shown ? 'common:hidePassword' : 'common:showPassword')}
              testID="credentials-reveal"
              onPress={() => setShown(!shown)}
            />
          }
        />
        {onForgot && (
          <Button
            kind="quiet"
            compact
            label={t('signIn.forgot')}
            testID="credentials-forgot"
            onPress={() => onForgot(getValues('email'))}
          />
        )}
      </Stack>
    </Screen>
  );
}
