import type { Garment } from '@hemline/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { useConsultation } from './useConsultation';

export function StylePieceRow({ garment }: { garment: Garment }) {
  const { t } = useTranslation('outfits');
  const { stylePiece } = useConsultation();
  const offer = garment.owned ? 'style' : 'tryWith';
  return (
    <ListRow
      icon={Sparkles}
      label={t(`piece.${offer}`)}
      description={t(`piece.${offer}Body`)}
      testID="garment-style"
      onPress={() => stylePiece(garment)}
    />
  );
}
