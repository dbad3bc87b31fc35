import { planAt, type Profile } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Button, Notice, Panel, Stack, Text } from '@/components';
import { useIsGuest, useSession } from '@/queries/session';
import { radius, themedStyles } from '@/theme';
import { useNow } from '../shared/clock';

export function AccountSummary({ profile }: { profile: Profile }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();
  const guest = useIsGuest();
  const plan = planAt(profile, useNow());
  const premium = plan === 'premium';
  const name = useSession().account?.email ?? t('guest');

  return (
    <Stack gap="lg">
      <Stack gap="sm" align="center">
        <Stack aria-hidden align="center" justify="center" style={styles.avatar}>
          <Text preset="title" colour="onInk" allowFontScaling={false}>
            {name.charAt(0).toUpperCase()}
          </Text>
        </Stack>
        <Text
          preset="strong"
          centred
          numberOfLines={1}
          ellipsizeMode="middle"
          testID="profile-name"
          style={styles.name}
        >
          {name}
        </Text>
      </Stack>
      <Panel>
        <AdaptiveRow gap="sm">
          <Stat label={t('credits')} value={String(profile.credits)} testID="profile-credits" />
          <Stat
            label={
              premium
                ? t('plan.until', { date: format(profile.premiumUntil ?? 0, 'd MMM yyyy') })
                : t('plan.label')
            }
            value={t(`plan.${plan}`)}
            testID="profile-plan"
          />
        </AdaptiveRow>
        <AdaptiveRow gap="sm">
          {!premium && (
            <Button
              fill
              compact
              kind="outline"
              label={t('getCredits')}
              testID="profile-get-credits"
              onPress={() => navigation.navigate('Credits')}
            />
          )}
          <Button
            fill
            compact
            kind={premium ? 'outline' : 'filled'}
            label={t(premium ? 'membership' : 'getPremium')}
            testID="profile-premium"
            onPress={() => navigation.navigate('Credits', { show: 'premium' })}
          />
        </AdaptiveRow>
      </Panel>
      {guest && (
        <Notice
          message={t('link.notice')}
          testID="profile-link"
          action={{ label: t('link.add'), onPress: () => navigation.navigate('LinkAccount') }}
        />
      )}
    </Stack>
  );
}

function Stat({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <Stack accessible fill align="center">
      <Text preset="heading" testID={testID}>
        {value}
      </Text>
      <Text preset="small" colour="muted" centred>
        {label}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  avatar: { width: 72, height: 72, borderRadius: radius.round, backgroundColor: colours.ink },
  name: { maxWidth: '100%' },
}));
