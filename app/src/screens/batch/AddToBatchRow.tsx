import type { Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { Failure } from '@/services/failure';
import { toastFailure } from '../shared/FailureNotice';
import { isDrawable, useBatchQueue } from './useBatchQueue';

export function AddToBatchRow({ garment }: { garment: Garment }) {
  const { t } = useTranslation('batch');
  const navigation = useNavigation();
  const { queue, change } = useBatchQueue();
  if (!isDrawable(garment)) return null;

  const queued = queue?.pieces.some(({ id }) => id === garment.id);
  const addAndShow = async () => {
    if (queue && !queued) {
      const { pieces, allowance } = queue;
      if (pieces.length < allowance) await change.mutateAsync([...pieces, garment]);
      else toastFailure(new Failure(allowance === 0 ? 'batch_locked' : 'batch_full'));
    }
    navigation.navigate('Batch', undefined, { pop: true });
  };
  return (
    <ListRow
      icon={AlarmClock}
      label={t(queued ? 'piece.queued' : 'piece.add')}
      description={t(queued && !queue?.confirmed ? 'piece.unconfirmed' : 'piece.body')}
      testID="garment-add-to-batch"
      onPress={() => void addAndShow().catch(toastFailure)}
    />
  );
}
