import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  FontScaleLimit,
  IconButton,
  Row,
  SearchField,
  Segmented,
  Stack,
  useAndroidBack,
} from '@/components';
import { margin, space } from '@/theme';
import { type Browsing, filterCount, SEGMENTS } from './browse';

interface Props {
  browsing: Browsing;
  onChange: (changes: Partial<Browsing>) => void;
  onFilter: () => void;
}

export function BrowseBar({ browsing, onChange, onFilter }: Props) {
  const { t } = useTranslation('wardrobe');
  const filters = filterCount(browsing);
  const closeSearch = () => onChange({ search: null });
  useAndroidBack(useIsFocused() && browsing.search !== null, closeSearch);
  return (
    <FontScaleLimit area="singleLine">
      <Row gap="xs" style={styles.bar}>
        <Stack fill style={styles.main}>
          {browsing.search === null ? (
            <Segmented
              label={t('title')}
              testID="wardrobe-segment"
              options={SEGMENTS.map(value => ({ value, label: t(`segment.${value}`) }))}
              value={browsing.segment}
              onChange={segment => onChange({ segment })}
            />
          ) : (
            <SearchField
              label={t('search.label')}
              placeholder={t(`search.${browsing.segment}`)}
              testID="wardrobe-search"
              value={browsing.search}
              onChangeText={search => onChange({ search })}
              onClose={closeSearch}
            />
          )}
        </Stack>
        {browsing.search === null && (
          <IconButton
            icon={Search}
            kind="bare"
            label={t('search.label')}
            testID="wardrobe-search-open"
            onPress={() => onChange({ search: '' })}
          />
        )}
        <IconButton
          icon={Sliders}
          kind={filters > 0 ? 'filled' : 'bare'}
          label={filters > 0 ? t('filters.active', { count: filters }) : t('filters.title')}
          testID="wardrobe-filters"
          onPress={onFilter}
        />
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: margin.pictures, paddingVertical: space.xs },
  main: { marginRight: space.xs },
});
