import { dateOf, DORMANT_AFTER_DAYS, type Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Header, Icon, Row, Screen, Stack, StateView, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useGarments } from '@/queries/garments';
import { margin, space } from '@/theme';
import { GarmentTile } from '../shared/GarmentTile';
import { QueryStateScreen } from '../shared/QueryState';
import { useConsultation } from '../stylist/useConsultation';
import { useDormant } from './useDormant';

const RULE = { days: DORMANT_AFTER_DAYS };

export function DormantScreen({ navigation }: ScreenProps<'Dormant'>) {
  const { t } = useTranslation('planner');
  const query = useGarments();
  const dormant = useDormant();
  if (!query.data) return <QueryStateScreen title={t('dormant.title')} query={query} />;

  const rows = (['forgotten', 'neverWorn'] as const).flatMap(group =>
    dormant[group].length > 0 ? [group, ...dormant[group]] : [],
  );
  return (
    <Screen
      testID="dormant-screen"
      layout="fill"
      header={<Header title={t('dormant.title')} onBack={() => navigation.goBack()} />}
    >
      {rows.length === 0 ? (
        <StateView
          icon={Hourglass}
          title={t('dormant.empty.title')}
          body={t('dormant.empty.body', RULE)}
          testID="dormant-empty"
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={row => (typeof row === 'string' ? row : row.id)}
          getItemType={row => typeof row}
          contentContainerStyle={styles.list}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <Text
                role="heading"
                preset="strong"
                testID={`dormant-${item}`}
                style={styles.heading}
              >
                {t(`dormant.${item}`, RULE)}
              </Text>
            ) : (
              <DormantRow garment={item} />
            )
          }
        />
      )}
    </Screen>
  );
}

function DormantRow({ garment }: { garment: Garment }) {
  const { t } = useTranslation('planner');
  const navigation = useNavigation();
  const { stylePiece } = useConsultation();
  const { id, name, lastWornOn, createdAt } = garment;
  const date = format(lastWornOn ? dateOf(lastWornOn) : createdAt, 'd MMM yyyy');
  return (
    <Row gap="lg" testID="dormant-piece" style={styles.row}>
      <View style={styles.tile}>
        <GarmentTile
          garment={garment}
          testID="dormant-open"
          onPress={() => navigation.navigate('Garment', { id })}
        />
      </View>
      <Stack fill align="flex-start">
        <Text numberOfLines={2}>{name}</Text>
        <Text preset="small" colour="muted">
          {t(lastWornOn ? 'dormant.lastWorn' : 'dormant.added', { date })}
        </Text>
        <Chip
          role="button"
          leading={<Icon glyph={Sparkles} size={16} />}
          label={t('dormant.style')}
          testID="dormant-style"
          onPress={() => stylePiece(garment)}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: margin.text, paddingBottom: space.lg },
  heading: { paddingTop: space.lg, paddingBottom: space.xs },
  row: { paddingVertical: space.xs },
  tile: { width: 78 },
});
