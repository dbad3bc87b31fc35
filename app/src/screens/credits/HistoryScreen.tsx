import type { LedgerEntry } from '@hemline/domain';
import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import Gift from 'lucide-react-native/icons/gift';
import Play from 'lucide-react-native/icons/play';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { type Glyph, Header, ListRow, Screen, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { SHOWN_ENTRIES, useLedger } from '@/queries/credits';
import { useTryOn } from '@/queries/tryOns';
import { margin, space } from '@/theme';
import { QueryStateScreen } from '../shared/QueryState';

const ICONS: Record<LedgerEntry['reason'], Glyph> = {
  starter: Gift,
  tryon: Shirt,
  refund: Undo,
  ad: Play,
  pack: ShoppingBag,
};

export function HistoryScreen({ navigation }: ScreenProps<'CreditHistory'>) {
  const { t } = useTranslation('credits', { keyPrefix: 'history' });
  const query = useLedger();
  if (!query.data) return <QueryStateScreen title={t('title')} query={query} />;

  return (
    <Screen
      testID="history-screen"
      layout="fill"
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
    >
      <FlashList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Entry entry={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: margin.text }}
        ListFooterComponent={
          <Text preset="caption" colour="muted" centred style={{ padding: space.xl }}>
            {t(query.data.length < SHOWN_ENTRIES ? 'whole' : 'latest', { shown: SHOWN_ENTRIES })}
          </Text>
        }
      />
    </Screen>
  );
}

function Entry({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation('credits', { keyPrefix: 'history' });
  const { reason, delta, createdAt } = entry;
  const pieces = useTryOn(entry.ref).data?.pieces.map(({ name }) => name);
  return (
    <ListRow
      icon={ICONS[reason]}
      label={t(`reason.${reason}`)}
      description={[format(createdAt, 'd MMM yyyy'), pieces?.join(', ')]
        .filter(Boolean)
        .join(' · ')}
      testID="history-entry"
      value={
        <Text preset="strong" colour={delta > 0 ? 'positive' : 'ink'}>
          {t(delta > 0 ? 'gained' : 'spent', { credits: Math.abs(delta) })}
        </Text>
      }
    />
  );
}
