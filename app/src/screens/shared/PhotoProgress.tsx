import { useTranslation } from 'react-i18next';
import { Panel, Steps, Sweep } from '@/components';
import { PhotoAbove } from './PhotoAbove';

interface Props {
  uri: string | undefined;
  /** The share of the photo uploaded. */
  sent: number;
  /** What the server does once it has the photo, and which of that it has reached. */
  steps: string[];
  current: number;
}

export function PhotoProgress({ uri, sent, steps, current }: Props) {
  const { t } = useTranslation('photo');
  const sending = sent < 1;
  const upload = sending ? t('sendingShare', { percent: Math.floor(sent * 100) }) : t('sending');
  return (
    <PhotoAbove uri={uri} overlay={<Sweep />}>
      <Panel>
        <Steps
          steps={[upload, ...steps]}
          current={sending ? 0 : 1 + current}
          testID="photo-progress"
        />
      </Panel>
    </PhotoAbove>
  );
}
