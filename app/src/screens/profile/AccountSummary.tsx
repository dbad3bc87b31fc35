import { planAt, type Profile } from '@hemline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, Row, Stack, Text } from '@/components';
import { useSession } from '@/queries/session';
import { radius, themedStyles } from '@/theme';

export function AccountSummary({ profile }: { profile: Profile }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const [openedAt] = useState(Date.now);
  const name = useSession().account?.email ?? t('guest');

  return (
    <Stack gap="lg">
      <Stack gap="sm" align="center">
        <Stack aria-hidden align="center" justify="center" style={styles.avatar}>
          <Text preset="title" colour="onInk" allowFontScaling={false}>
            {name.charAt(0).toUpperCase()}
          </Text>
        </Stack>
        <Text preset="strong" centred testID="profile-name" style={styles.name}>
          {name}
        </Text>
      </Stack>
      <Panel>
        <Row>
          <Stat label={t('credits')} value={String(profile.credits)} testID="profile-credits" />
          <Stat
            label={t('plan.label')}
            value={t(`plan.${planAt(profile, openedAt)}`)}
            testID="profile-plan"
          />
        </Row>
      </Panel>
    </Stack>
  );
}

function Stat({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <Stack accessible fill align="center">
      <Text preset="heading" testID={testID}>
        {value}
      </Text>
      <Text preset="small" colour="muted">
        {label}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  avatar: { width: 72, height: 72, borderRadius: radius.round, backgroundColor: colours.ink },
  name: { maxWidth: '100%' },
}));
