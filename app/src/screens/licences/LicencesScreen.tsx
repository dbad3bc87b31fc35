import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, ListRow, Screen, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { margin, space } from '@/theme';
import notices from './notices.json';

export function LicencesScreen({ navigation }: ScreenProps<'Licences'>) {
  const { t } = useTranslation('profile', { keyPrefix: 'licences' });
  return (
    <Screen
      testID="licences-screen"
      layout="fill"
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
    >
      <FlashList
        data={notices.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text colour="muted" style={styles.introduction}>
            {t('body')}
          </Text>
        }
        renderItem={({ item: { name, licence, textIndex } }) => (
          <ListRow
            label={name}
            description={licence}
            testID="licences-package"
            onPress={() => navigation.navigate('Licence', { name, textIndex })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: margin.text, paddingBottom: space.lg },
  introduction: { paddingVertical: space.sm },
});
