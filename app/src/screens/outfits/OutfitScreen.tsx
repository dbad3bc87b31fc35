import type { Outfit } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AdaptiveRow,
  ask,
  Button,
  Header,
  IconButton,
  Screen,
  showToast,
  Stack,
  Text,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useDeleteOutfit, useOutfit } from '@/queries/outfits';
import { margin } from '@/theme';
import { DaySheet } from '../planner/DaySheet';
import { planOutfit } from '../planner/planOutfit';
import { toastFailure } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { truncateName } from '../shared/textLimits';
import { PieceCards } from './PieceCard';
import { Table } from './Table';
import { useOutfitFacts } from './useOutfitFacts';
import { idsOf, usePieces } from './usePieces';

export function OutfitScreen({ navigation, route }: ScreenProps<'Outfit'>) {
  const { t } = useTranslation('outfits');
  const query = useOutfit(route.params.id);
  const deletion = useDeleteOutfit();
  // An outfit being deleted stays on show until the screen has closed.
  const outfit = query.data ?? deletion.variables;
  if (!outfit) return <QueryStateScreen query={query} />;

  const confirmDeletion = async () => {
    const confirmed = await ask({
      title: t('delete.title'),
      body: t('delete.body', { name: outfit.name }),
      confirmLabel: t('delete.confirm'),
      destructive: true,
    });
    if (!confirmed) return;
    await deletion.mutateAsync(outfit);
    showToast(t('delete.done'));
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <Details
      outfit={outfit}
      deleting={deletion.isPending}
      onDelete={() => void confirmDeletion().catch(toastFailure)}
    />
  );
}

function Details({
  outfit,
  deleting,
  onDelete,
}: {
  outfit: Outfit;
  deleting: boolean;
  onDelete: () => void;
}) {
  const { t } = useTranslation('outfits');
  const navigation = useNavigation();
  const { id, name, itemIds } = outfit;
  const pieces = usePieces(itemIds);
  const facts = useOutfitFacts(outfit);
  const [planning, setPlanning] = useState(false);
  const copy = { itemIds, name: truncateName(t('copyOf', { name })) };

  const edit = (
    <IconButton
      icon={Pencil}
      label={t('edit')}
      testID="outfit-edit"
      onPress={() => navigation.navigate('OutfitBuilder', { id })}
    />
  );
  return (
    <Screen
      testID="outfit-screen"
      header={<Header onBack={() => navigation.goBack()} trailing={edit} />}
      footer={
        <Button
          label={t('tryOn')}
          testID="outfit-try-on"
          disabled={pieces.length === 0}
          onPress={() => navigation.navigate('TryOn', { garmentIds: idsOf(pieces) })}
        />
      }
    >
      <Stack gap="lg">
        <View style={styles.table}>
          <Table pieces={pieces} />
        </View>
        <Stack>
          <Text role="heading" preset="heading" centred testID="outfit-title">
            {name}
          </Text>
          <Text preset="small" colour="muted" centred>
            {facts.slice(0, 2).join(' · ')}
          </Text>
        </Stack>
        <AdaptiveRow gap="sm">
          <Button
            kind="outline"
            compact
            fill
            icon={CalendarPlus}
            label={t('plan')}
            testID="outfit-plan"
            onPress={() => setPlanning(true)}
          />
          <Button
            kind="outline"
            compact
            fill
            icon={Copy}
            label={t('duplicate')}
            testID="outfit-duplicate"
            onPress={() => navigation.navigate('OutfitBuilder', copy)}
          />
        </AdaptiveRow>
        <PieceCards pieces={pieces} />
        <Button
          kind="quiet"
          destructive
          icon={Trash}
          label={t('delete.action')}
          testID="outfit-delete"
          busy={deleting}
          onPress={onDelete}
        />
      </Stack>
      <DaySheet
        open={planning}
        onClose={() => setPlanning(false)}
        onChoose={date => planOutfit(id, date)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: { aspectRatio: 0.86, marginHorizontal: margin.pictures - margin.text },
});
