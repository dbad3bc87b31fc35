import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { ProgressBar, StateView } from '@/components';
import { type useGarments, useGarmentSyncProgress } from '@/queries/garments';
import { useOnline } from '@/services/connection';
import { QueryState } from '../shared/QueryState';

/** Shown until the first sync ends: its progress, or why it has stopped. */
export function WardrobeLoading({ query }: { query: ReturnType<typeof useGarments> }) {
  const { t } = useTranslation('wardrobe');
  const progress = useGarmentSyncProgress();
  const isOnline = useOnline();
  if (!progress || !isOnline || !query.isFetching) return <QueryState query={query} />;

  const { loadedCount, totalCount } = progress;
  return (
    <StateView
      icon={CloudDownload}
      title={t('syncing')}
      body={t('piecesOf', { shown: loadedCount, count: totalCount })}
      testID="wardrobe-syncing"
    >
      <ProgressBar label={t('syncing')} share={loadedCount / totalCount} />
    </StateView>
  );
}
