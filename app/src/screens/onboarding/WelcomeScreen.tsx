import { useTranslation } from 'react-i18next';
import { Button, Header, Mark, Notice, Row, Screen, Stack, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useGuestSignIn, useSession } from '@/queries/session';
import { FailureNotice } from '../shared/FailureNotice';
import { WelcomeDrawing } from './WelcomeDrawing';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const guest = useGuestSignIn();
  const lapsed = useSession().status === 'lapsed';

  const actions = (
    <>
      {lapsed && (
        <Notice message={t('welcome.replacesAccount')} testID="welcome-replaces-account" />
      )}
      <FailureNotice
        error={guest.error}
        testID="welcome-error"
        action={{ label: t('common:retry'), onPress: guest.mutate }}
      />
      <Button
        label={t('create.action')}
        testID="welcome-create"
        onPress={() => navigation.navigate('CreateAccount')}
      />
      <Row gap="sm">
        <Button
          kind="quiet"
          fill
          label={t('signIn.action')}
          testID="welcome-sign-in"
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          kind="quiet"
          fill
          label={t('welcome.guest')}
          testID="welcome-guest"
          busy={guest.isPending}
          onPress={guest.mutate}
        />
      </Row>
    </>
  );

  return (
    <Screen
      testID="welcome-screen"
      header={lapsed && <Header onBack={() => navigation.goBack()} />}
      footer={actions}
    >
      <Stack gap="md" style={{ flexGrow: 1 }}>
        <Row gap="xs" justify="center">
          <Mark size={36} />
          <Text preset="heading">{t('common:appName')}</Text>
        </Row>
        <WelcomeDrawing />
      </Stack>
      <Stack gap="sm">
        <Text role="heading" preset="display" centred>
          {t('welcome.title')}
        </Text>
        <Text colour="muted" centred>
          {t('welcome.body')}
        </Text>
      </Stack>
    </Screen>
  );
}
