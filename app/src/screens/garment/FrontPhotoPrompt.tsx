import type { Garment } from '@hemline/domain';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useNewPhoto } from './useNewPhoto';

/** Stands in for "Try on" where a scan saw too little of the piece to draw it. */
export function FrontPhotoPrompt({ garment }: { garment: Garment }) {
  const { t } = useTranslation('garment');
  const { label, busy, start, sheet } = useNewPhoto(garment);
  return (
    <>
      <Notice message={t('frontPhoto.why')} testID="garment-needs-photo" />
      <Button
        icon={Camera}
        label={label}
        testID="garment-front-photo"
        busy={busy}
        onPress={start}
      />
      {sheet}
    </>
  );
}
