import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import MoveRight from 'lucide-react-native/icons/move-right';
import Shirt from 'lucide-react-native/icons/shirt';
import Sun from 'lucide-react-native/icons/sun';
import Video from 'lucide-react-native/icons/video';
import { LIMITS } from '@hemline/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footnote, Screen, Stack, Tip } from '@/components';
import { useOnline } from '@/services/connection';
import type { PictureSource } from '@/services/pictures/pick';
import { ConnectionNotice, FailureNotice } from '../shared/FailureNotice';
import { RailDrawing } from './RailDrawing';

const TIPS = [
  { key: 'spread', icon: Shirt },
  { key: 'frame', icon: Sun },
  { key: 'sweep', icon: MoveRight },
] as const;

interface Props {
  header: ReactNode;
  error: unknown;
  onRetry?: () => void;
  onStart: (source: PictureSource) => void;
}

export function ScanGuide({ header, error, onRetry, onStart }: Props) {
  const { t } = useTranslation(['scan', 'common']);
  const online = useOnline();
  const actions = (
    <>
      <ConnectionNotice message={t('offline')} />
      <FailureNotice
        error={online && error}
        testID="scan-error"
        action={onRetry && { label: t('common:retry'), onPress: onRetry }}
      />
      <Stack gap="xs">
        <Button
          icon={Video}
          label={t('record')}
          testID="scan-record"
          disabled={!online}
          onPress={() => onStart('camera')}
        />
        <Button
          kind="quiet"
          compact
          icon={Images}
          label={t('choose')}
          testID="scan-choose"
          disabled={!online}
          onPress={() => onStart('gallery')}
        />
      </Stack>
    </>
  );
  return (
    <Screen testID="scan-guide" header={header} footer={actions}>
      <RailDrawing />
      <Stack gap="lg">
        {TIPS.map(({ key, icon }) => (
          <Tip
            key={key}
            icon={icon}
            title={t(`guide.${key}.title`)}
            body={t(`guide.${key}.body`, LIMITS)}
          />
        ))}
      </Stack>
      <Footnote icon={Lock} text={t('privacy')} />
    </Screen>
  );
}
