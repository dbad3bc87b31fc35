import { AD_REWARD } from '@hemline/domain';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Header, LoadingView, Row, Screen, showToast, StateView, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useAdReward, useAdTicket } from '@/queries/credits';
import { Failure, failureOf } from '@/services/failure';
import { settings } from '@/services/settings';
import { margin, radius, space, themedStyles } from '@/theme';
import { failureText } from '../shared/FailureNotice';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { SewnButton } from './SewnButton';
import { VideoPage } from './VideoPage';

/** What the page posts when its video has played to the end. */
const COMPLETED = 'completed';

export function VideoScreen({ navigation, route }: ScreenProps<'Video'>) {
  const { t } = useTranslation('credits');
  const [attempt, setAttempt] = useState(0);
  const finish = () => {
    showToast(t('added', { count: AD_REWARD }));
    navigation.pop(route.params?.returning ? 2 : 1);
  };
  return (
    <Screen
      testID="video-screen"
      layout="fill"
      header={<Header title={t('video.title')} onBack={() => navigation.goBack()} />}
    >
      <Viewing key={attempt} onPaid={finish} onRestart={() => setAttempt(attempt + 1)} />
    </Screen>
  );
}

/** One ticket, one showing and its reward. */
function Viewing({ onPaid, onRestart }: { onPaid: () => void; onRestart: () => void }) {
  const { t } = useTranslation(['credits', 'common']);
  const styles = useStyles();
  const { data: ticket, error: refusal } = useAdTicket();
  const reward = useAdReward();
  const [unplayable, setUnplayable] = useState<Failure>();
  const error = refusal ?? reward.error ?? unplayable;
  const playing = ticket !== undefined && reward.isIdle && !error;
  const release = useLeaveGuard(playing, {
    title: t('video.leave.title'),
    body: t('video.leave.body'),
    cancelLabel: t('video.leave.stay'),
  });

  const collect = () => {
    release();
    if (ticket) reward.mutate(ticket, { onSuccess: onPaid });
  };

  if (error) {
    // A video that was watched is not watched again just because its reward was lost on the way.
    const owed = reward.isError && failureOf(error).temporary;
    return (
      <StateView
        icon={VideoOff}
        title={t(owed ? 'video.owed' : 'video.failed')}
        body={failureText(error)}
        testID="video-error"
      >
        <Button
          label={t('common:retry')}
          testID="video-retry"
          onPress={owed ? collect : onRestart}
        />
      </StateView>
    );
  }
  return (
    <>
      <View style={styles.stage}>
        {playing ? (
          <VideoPage
            uri={settings.rewardedVideoUrl ?? ''}
            label={t('video.label')}
            onMessage={message => message === COMPLETED && collect()}
            onFail={() => setUnplayable(new Failure('ad_unplayable'))}
          />
        ) : (
          <LoadingView />
        )}
      </View>
      <Row role="status" gap="sm" justify="center" style={styles.promise}>
        <SewnButton size={28} />
        <Text preset="label" style={styles.words}>
          {t(reward.isIdle ? 'video.promise' : 'video.paying')}
        </Text>
      </Row>
    </>
  );
}

const useStyles = themedStyles(colours => ({
  stage: {
    flex: 1,
    marginTop: space.xs,
    marginHorizontal: margin.pictures,
    borderRadius: radius.lg,
    backgroundColor: colours.panel,
    overflow: 'hidden',
  },
  promise: { padding: margin.text },
  words: { flexShrink: 1 },
}));
