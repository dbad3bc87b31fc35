import { AD_REWARD, adsLeft, type Profile } from '@hemline/domain';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Button, Panel, Row, Rule, Stack, Text } from '@/components';
import { useOnline } from '@/services/connection';
import { settings } from '@/services/settings';
import { useNow } from '../shared/clock';
import { SewnButton } from './SewnButton';

/** What a free account has, and the way to earn more. */
export function BalancePanel({ profile, onWatch }: { profile: Profile; onWatch: () => void }) {
  const { t } = useTranslation(['credits', 'common']);
  const left = adsLeft(profile, useNow());
  const online = useOnline();

  return (
    <Panel>
      <AdaptiveRow gap="lg">
        <SewnButton size={56} />
        <Stack fill>
          <Text role="heading" preset="title" testID="credits-balance">
            {t('common:credits', { count: profile.credits })}
          </Text>
          <Text preset="small" colour="muted">
            {t('worth')}
          </Text>
        </Stack>
      </AdaptiveRow>
      {settings.rewardedVideoUrl !== undefined && (
        <>
          <Rule />
          <Row wrap gap="sm" justify="space-between">
            <Button
              kind="outline"
              compact
              icon={Play}
              label={t('video.watch', { count: AD_REWARD })}
              testID="credits-watch"
              disabled={left === 0 || !online}
              onPress={onWatch}
            />
            <Text preset="small" colour="muted" testID="credits-videos-left">
              {t('video.left', { count: left })}
            </Text>
          </Row>
        </>
      )}
    </Panel>
  );
}
