import {
  areSamePieces,
  type Garment,
  type Outfit,
  outfitNameSchema,
  togglePiece,
} from '@hemline/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Header, Row, Screen, showToast, Stack } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useGarments } from '@/queries/garments';
import { useOutfit, useSaveOutfit } from '@/queries/outfits';
import { planDay } from '@/queries/planEntries';
import { margin, space } from '@/theme';
import { FailureNotice } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { describeLengthIssue, truncateName } from '../shared/textLimits';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { SlotPicker } from './SlotPicker';
import { Table } from './Table';
import { idsOf, usePieces } from './usePieces';

type Props = ScreenProps<'OutfitBuilder'>;

export function OutfitBuilderScreen(props: Props) {
  const id = props.route.params?.id;
  const wardrobe = useGarments();
  const outfit = useOutfit(id);
  if (!wardrobe.data) return <QueryStateScreen query={wardrobe} />;
  if (id && !outfit.data) return <QueryStateScreen query={outfit} />;
  return <Builder {...props} wardrobe={wardrobe.data} edited={outfit.data ?? undefined} />;
}

function Builder({
  navigation,
  route,
  wardrobe,
  edited,
}: Props & { wardrobe: Garment[]; edited?: Outfit }) {
  const { t } = useTranslation(['outfits', 'common']);
  const { date, slot = 'top', ...given } = route.params ?? {};
  const [start] = useState(
    () =>
      edited ?? {
        id: randomUUID(),
        source: 'manual' as const,
        name: given.name ?? '',
        itemIds: given.itemIds ?? [],
      },
  );
  const [name, setName] = useState(start.name);
  const [itemIds, setItemIds] = useState(start.itemIds);
  const pieces = usePieces(itemIds);
  const saving = useSaveOutfit();
  const release = useLeaveGuard(name !== start.name || !areSamePieces(itemIds, start.itemIds));

  const [first, second] = pieces.map(piece => piece.name);
  const suggested =
    first && second ? truncateName(t('builder.pairName', { first, second })) : first;
  const nameError = outfitNameSchema
    .safeParse(name, { error: describeLengthIssue })
    .error?.issues.find(({ code }) => code === 'too_big')?.message;

  const onSaved = ({ id }: Outfit) => {
    release();
    showToast(t('saved'));
    if (date) planDay({ date, outfitId: id, wornItemIds: [] });
    if (edited ?? date) navigation.goBack();
    else navigation.popTo('Outfit', { id });
  };
  const save = () =>
    saving.mutate(
      { ...start, name: name.trim() || (suggested ?? ''), itemIds: idsOf(pieces) },
      { onSuccess: onSaved },
    );

  const footer = (
    <>
      <FailureNotice error={saving.error} testID="builder-error" />
      <Row gap="sm" align="flex-end">
        <Stack fill>
          <Field
            label={t('builder.name')}
            placeholder={suggested ?? t('builder.example')}
            testID="builder-name"
            error={nameError}
            returnKeyType="done"
            value={name}
            onChangeText={setName}
          />
        </Stack>
        <Button
          label={t('common:save')}
          testID="builder-save"
          disabled={pieces.length === 0 || nameError !== undefined}
          busy={saving.isPending}
          onPress={save}
        />
      </Row>
    </>
  );
  return (
    <Screen
      testID="builder-screen"
      layout="fill"
      header={<Header title={t(edited ? 'edit' : 'create')} onBack={() => navigation.goBack()} />}
      footer={footer}
    >
      <View style={styles.table}>
        <Table pieces={pieces} ruled />
      </View>
      <SlotPicker
        wardrobe={wardrobe}
        pieces={pieces}
        firstSlot={slot}
        onToggle={garment => setItemIds(idsOf(togglePiece(pieces, garment)))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, marginHorizontal: margin.pictures, marginBottom: space.sm },
});
