import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Footnote,
  Header,
  Intro,
  Notice,
  Panel,
  ProgressBar,
  Screen,
  Tip,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { nullIfGone, useExportAccount } from '@/queries/account';
import { useOnline } from '@/services/connection';
import { useDeviceRecord } from '@/stores/deviceRecord';
import { getPhotoFileName, readReferencePhoto } from '@/stores/referencePhoto';
import { ConnectionNotice, FailureNotice } from '../shared/FailureNotice';

const CONTENTS = [
  { key: 'records', icon: FileText },
  { key: 'pictures', icon: Images },
  { key: 'photos', icon: Camera },
] as const;

export function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation('profile', { keyPrefix: 'export' });
  const online = useOnline();
  const { photo, earlierPhotoIds } = useDeviceRecord();
  const [share, setShare] = useState(0);
  const exporting = useExportAccount(setShare);

  const photos = earlierPhotoIds.concat(photo?.id ?? []).map(id => ({
    name: `your-photos/${getPhotoFileName(id)}`,
    read: () => readReferencePhoto(id).catch(nullIfGone),
  }));
  const progress = t('gathering', { percent: Math.floor(share * 100) });
  const actions = (
    <>
      <ConnectionNotice message={t('needsConnection')} />
      {online && <FailureNotice error={exporting.error} testID="export-error" />}
      {exporting.isSuccess && (
        <Notice icon={CircleCheck} message={t('done')} testID="export-done" />
      )}
      {exporting.isPending && <ProgressBar label={progress} share={share} />}
      <Button
        label={exporting.isPending ? progress : t('action')}
        testID="export-start"
        disabled={!online}
        busy={exporting.isPending}
        onPress={() => exporting.mutate(photos)}
      />
      <Footnote icon={Lock} text={t('care')} />
    </>
  );

  return (
    <Screen
      testID="export-screen"
      header={<Header onBack={() => navigation.goBack()} />}
      footer={actions}
    >
      <Intro title={t('title')} body={t('body')} />
      <Panel>
        {CONTENTS.map(({ key, icon }) => (
          <Tip key={key} icon={icon} title={t(`${key}.title`)} body={t(`${key}.body`)} />
        ))}
      </Panel>
    </Screen>
  );
}
