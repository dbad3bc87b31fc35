import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Screen, Segmented } from '@/components';
import type { TabProps } from '@/navigation/routes';
import { margin, space } from '@/theme';
import { LooksGrid } from '../looks/LooksGrid';
import { CreditBalance } from '../shared/CreditBalance';
import { TabHeader } from '../shared/TabHeader';
import { OutfitsGrid } from './OutfitsGrid';

export function OutfitsScreen({ navigation, route }: TabProps<'Outfits'>) {
  const { t } = useTranslation(['outfits', 'looks']);
  const show = route.params?.show ?? 'outfits';
  const trailing =
    show === 'looks' ? (
      <CreditBalance />
    ) : (
      <IconButton
        icon={Plus}
        label={t('create')}
        testID="outfits-create"
        onPress={() => navigation.navigate('OutfitBuilder')}
      />
    );

  return (
    <Screen
      testID="outfits-screen"
      layout="fill"
      inTab
      header={<TabHeader title={t('title')} trailing={trailing} />}
    >
      <View style={styles.segments}>
        <Segmented
          label={t('show')}
          testID="outfits-show"
          options={[
            { value: 'outfits', label: t('title') },
            { value: 'looks', label: t('looks:title') },
          ]}
          value={show}
          onChange={value => navigation.setParams({ show: value })}
        />
      </View>
      {show === 'looks' ? <LooksGrid /> : <OutfitsGrid />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: margin.pictures, paddingBottom: space.xs },
});
