import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormField, Header, Intro, Screen, StateView } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { usePasswordReset } from '@/queries/session';
import { FailureNotice } from '../shared/FailureNotice';
import { EMAIL_INPUT, emailSchema } from './credentials';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('onboarding');
  const reset = usePasswordReset();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: route.params });
  const send = () => void handleSubmit(({ email }) => reset.mutate(email))();
  const goBack = () => navigation.goBack();

  if (reset.isSuccess) {
    return (
      <Screen
        testID="reset-screen"
        layout="fill"
        header={<Header onBack={goBack} />}
        footer={<Button label={t('reset.back')} testID="reset-back" onPress={goBack} />}
      >
        <StateView
          icon={MailCheck}
          title={t('reset.sentTitle')}
          body={t('reset.sentBody', { email: reset.variables })}
          testID="reset-sent"
        />
      </Screen>
    );
  }

  return (
    <Screen
      testID="reset-screen"
      header={<Header onBack={goBack} />}
      footer={
        <>
          <FailureNotice error={reset.error} testID="reset-error" />
          <Button
            label={t('reset.action')}
            testID="reset-send"
            busy={reset.isPending}
            onPress={send}
          />
        </>
      }
    >
      <Intro title={t('reset.title')} body={t('reset.body')} />
      <FormField
        {...EMAIL_INPUT}
        control={control}
        name="email"
        label={t('email')}
        testID="reset-email"
        enterKeyHint="send"
        onSubmitEditing={send}
      />
    </Screen>
  );
}
