import { format } from 'date-fns/format';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panel, Screen, Tip } from '@/components';
import { PhotoAbove } from '../shared/PhotoAbove';

interface Props {
  header: ReactNode;
  photo: { uri: string | undefined; capturedAt: number };
  onRetake: () => void;
  onContinue?: () => void;
}

export function SavedPhoto({ header, photo, onRetake, onContinue }: Props) {
  const { t } = useTranslation('photo');
  const date = format(photo.capturedAt, 'd MMMM yyyy');
  return (
    <Screen
      testID="photo-saved"
      layout="fill"
      header={header}
      footer={
        <>
          {onContinue && (
            <Button label={t('saved.continue')} testID="photo-continue" onPress={onContinue} />
          )}
          <Button
            kind={onContinue ? 'quiet' : 'outline'}
            label={t('saved.retake')}
            testID="photo-retake"
            onPress={onRetake}
          />
        </>
      }
    >
      <PhotoAbove uri={photo.uri}>
        <Panel>
          <Tip icon={Lock} title={t('saved.title', { date })} body={t('saved.body')} />
        </Panel>
      </PhotoAbove>
    </Screen>
  );
}
