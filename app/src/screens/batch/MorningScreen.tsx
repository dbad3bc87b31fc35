import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { useBatches } from '@/queries/batches';
import { useTryOns } from '@/queries/tryOns';
import { QueryStateScreen } from '../shared/QueryState';
import { Carousel } from './Carousel';

export function MorningScreen({ route }: ScreenProps<'Morning'>) {
  const { t } = useTranslation('batch');
  const batches = useBatches();
  const tryOns = useTryOns();
  const batch = batches.data?.find(({ night }) => night === route.params.night);

  if (!batch)
    return (
      <QueryStateScreen title={t('title')} query={{ ...batches, data: batches.data && null }} />
    );
  if (!tryOns.data) return <QueryStateScreen title={t('title')} query={tryOns} />;

  const own = tryOns.data.filter(({ batchId }) => batchId === batch.id);
  const asQueued = batch.itemIds.flatMap(id => own.find(({ garmentId }) => garmentId === id) ?? []);
  return <Carousel key={batch.id} batch={batch} tryOns={asQueued} />;
}
