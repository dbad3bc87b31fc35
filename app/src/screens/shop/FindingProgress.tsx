import { siteOf } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  Panel,
  PhotoStage,
  Screen,
  Stack,
  Steps,
  Sweep,
  useAndroidBack,
} from '@/components';
import { ShopDrawing } from './ShopDrawing';

interface Props {
  link: string;
  /** The screenshot being read, if it is one, and the share of it uploaded. */
  uri: string | undefined;
  sent: number;
  onCancel: () => void;
}

export function FindingProgress({ link, uri, sent, onCancel }: Props) {
  const { t } = useTranslation(['shop', 'common']);
  useAndroidBack(true, onCancel);
  const sending =
    sent < 1
      ? t('progress.sendingShare', { percent: Math.floor(sent * 100) })
      : t('progress.sending');
  const steps = uri
    ? [sending, t('progress.reading')]
    : [t('progress.page', { site: siteOf(link) })];

  return (
    <Screen
      testID="shop-finding"
      header={<Header title={t('title')} onBack={onCancel} />}
      footer={
        <Button kind="outline" label={t('common:cancel')} testID="shop-cancel" onPress={onCancel} />
      }
    >
      <Stack fill gap="sm">
        {uri ? (
          <PhotoStage uri={uri} label={t('crop.screenshot')}>
            <Sweep />
          </PhotoStage>
        ) : (
          <ShopDrawing />
        )}
        <Panel>
          <Steps steps={steps} current={uri && sent >= 1 ? 1 : 0} testID="shop-progress" />
        </Panel>
      </Stack>
    </Screen>
  );
}
