import type { TryOnStage } from '@hemline/domain';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote, Screen } from '@/components';
import { PhotoProgress } from '../shared/PhotoProgress';

const BEFORE_FIRST_PICTURE = ['waiting', 'reading', 'draping'] as const;

interface Props {
  header: ReactNode;
  uri: string | undefined;
  sent: number;
  /** As the server reports it; null until it has the try-on. */
  stage: TryOnStage | null;
}

export function TryOnProgress({ header, uri, sent, stage }: Props) {
  const { t } = useTranslation('tryOn');
  const steps = BEFORE_FIRST_PICTURE.map(each => t(`stage.${each}`));
  const current = Math.max(
    0,
    BEFORE_FIRST_PICTURE.findIndex(each => each === stage),
  );
  return (
    <Screen
      testID="try-on-progress"
      layout="fill"
      header={header}
      footer={<Footnote icon={Images} text={t('mayLeave')} />}
    >
      <PhotoProgress uri={uri} sent={sent} steps={steps} current={current} />
    </Screen>
  );
}
