import type { PhotoVerdict } from '@hemline/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { Icon, Panel, Row, Stack, Text, Tip } from '@/components';

const CHECKS = ['framing', 'light', 'pose'] as const;

export function Verdict({ verdict: { passed, failures, advice } }: { verdict: PhotoVerdict }) {
  const { t } = useTranslation('photo');

  if (!passed) {
    return (
      <Panel testID="photo-failed">
        <Stack role="alert" gap="md">
          {failures.map(failure => (
            <Tip
              key={failure}
              icon={CircleX}
              colour="danger"
              title={t(`failure.${failure}.title`)}
              body={t(`failure.${failure}.body`)}
              testID={`photo-failure-${failure}`}
            />
          ))}
        </Stack>
      </Panel>
    );
  }

  return (
    <Panel testID="photo-passed">
      <Stack role="status" gap="sm">
        <Text preset="strong">{t('review.passed')}</Text>
        <Row gap="lg" wrap>
          {CHECKS.map(check => (
            <Row key={check} gap="xs">
              <Icon glyph={CircleCheck} size={20} colour="positive" />
              <Text preset="small">{t(`review.${check}`)}</Text>
            </Row>
          ))}
        </Row>
      </Stack>
      {advice.map(each => (
        <Tip
          key={each}
          icon={Lightbulb}
          colour="warning"
          title={t(`advice.${each}.title`)}
          body={t(`advice.${each}.body`)}
          testID={`photo-advice-${each}`}
        />
      ))}
    </Panel>
  );
}
