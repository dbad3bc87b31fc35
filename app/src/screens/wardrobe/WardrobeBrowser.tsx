import type { Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StateView } from '@/components';
import { useAdditions } from '@/stores/additions';
import { CategoryChips } from '../shared/CategoryChips';
import { browse, type Browsing, EVERYTHING, inSegment } from './browse';
import { BrowseBar } from './BrowseBar';
import { FilterSheet } from './FilterSheet';
import { SortBar } from './SortBar';
import { WardrobeGrid } from './WardrobeGrid';

interface Props {
  garments: Garment[];
  browsing: Browsing;
  onChange: (changes: Partial<Browsing>) => void;
  /** Shown while nothing is owned. */
  empty: ReactNode;
}

/** The garments, with every means of narrowing them down. */
export function WardrobeBrowser({ garments, browsing, onChange, empty }: Props) {
  const { t } = useTranslation('wardrobe');
  const navigation = useNavigation();
  const additions = useAdditions();
  const [filtering, setFiltering] = useState(false);
  const { segment, category, order } = browsing;
  const all = useMemo(() => inSegment(garments, segment), [garments, segment]);
  const shown = useMemo(() => browse(all, browsing), [all, browsing]);
  const showsAll = segment === 'owned' && shown.length === all.length;
  const pending = useMemo(
    () => (showsAll ? additions.filter(({ status }) => status === 'waiting').reverse() : []),
    [additions, showsAll],
  );
  const isBare = all.length + pending.length === 0;
  if (isBare && segment === 'owned' && garments.length === 0) return empty;

  const emptyWishlist = (
    <StateView
      icon={Heart}
      title={t('emptyWishlist.title')}
      body={t('emptyWishlist.body')}
      testID="wishlist-empty"
    >
      <Button
        label={t('emptyWishlist.action')}
        testID="wishlist-add"
        onPress={() => navigation.navigate('ShopImport')}
      />
    </StateView>
  );
  const results =
    shown.length + pending.length === 0 ? (
      <StateView
        icon={SearchX}
        title={t('noMatch.title')}
        body={t('noMatch.body')}
        testID="wardrobe-none"
      >
        <Button
          kind="outline"
          label={t('noMatch.action')}
          testID="wardrobe-show-all"
          onPress={() => onChange(EVERYTHING)}
        />
      </StateView>
    ) : (
      <WardrobeGrid
        garments={shown}
        pending={pending}
        browsing={browsing}
        header={
          <SortBar
            shown={shown.length}
            total={all.length}
            order={order}
            onChange={chosen => onChange({ order: chosen })}
          />
        }
      />
    );

  return (
    <>
      <BrowseBar browsing={browsing} onChange={onChange} onFilter={() => setFiltering(true)} />
      {isBare && (segment === 'owned' ? empty : emptyWishlist)}
      {!isBare && (
        <>
          <CategoryChips
            value={category}
            onChange={chosen => onChange({ category: chosen })}
            testID="wardrobe-category"
          />
          {results}
        </>
      )}
      <FilterSheet
        open={filtering}
        garments={all}
        filters={browsing}
        matches={shown.length}
        onChange={onChange}
        onClose={() => setFiltering(false)}
      />
    </>
  );
}
