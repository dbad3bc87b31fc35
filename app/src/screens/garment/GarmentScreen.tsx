import type { Garment } from '@hemline/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ask, Button, Header, IconButton, Screen, showToast, Stack, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useDeleteGarment, useGarment } from '@/queries/garments';
import { AddToBatchRow } from '../batch/AddToBatchRow';
import { useOutfitsWarning } from '../outfits/useOutfitsWarning';
import { PurchasePanel } from '../purchase/PurchasePanel';
import { toastFailure } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { SizeAdvicePanel } from '../size/SizeAdvicePanel';
import { StylePieceRow } from '../stylist/StylePieceRow';
import { CutoutPicture } from './CutoutPicture';
import { FrontPhotoPrompt } from './FrontPhotoPrompt';
import { GarmentFacts } from './GarmentFacts';

export function GarmentScreen({ navigation, route }: ScreenProps<'Garment'>) {
  const { t } = useTranslation('garment');
  const { id } = route.params;
  const query = useGarment(id);
  const deletion = useDeleteGarment();
  const outfitsWarning = useOutfitsWarning(id);
  // A garment being deleted stays on show until the screen has closed.
  const garment = query.data ?? deletion.variables;
  if (!garment) return <QueryStateScreen query={query} />;

  const confirmDeletion = async (doomed: Garment) => {
    const confirmed = await ask({
      title: t('delete.title'),
      body: `${t('delete.body', { name: doomed.name })} ${outfitsWarning}`.trim(),
      confirmLabel: t('delete.confirm'),
      destructive: true,
    });
    if (!confirmed) return;
    await deletion.mutateAsync(doomed);
    showToast(t('delete.done'));
    if (navigation.isFocused()) navigation.goBack();
  };

  const edit = (
    <IconButton
      icon={Pencil}
      label={t('edit.action')}
      testID="garment-edit"
      onPress={() => navigation.navigate('GarmentEdit', { id })}
    />
  );
  return (
    <Screen
      testID="garment-screen"
      header={<Header onBack={() => navigation.goBack()} trailing={edit} />}
      footer={
        garment.needsFrontPhoto ? (
          <FrontPhotoPrompt garment={garment} />
        ) : (
          <Button
            label={t('tryOn')}
            testID="garment-try-on"
            onPress={() => navigation.navigate('TryOn', { garmentIds: [id] })}
          />
        )
      }
    >
      <Stack gap="lg">
        <CutoutPicture garment={garment} aspect={1} />
        <Stack>
          <Text role="heading" preset="heading" centred testID="garment-title">
            {garment.name}
          </Text>
          <Text preset="small" colour="muted" centred>
            {[garment.brand, t(`subtype.${garment.subtype}`)].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <SizeAdvicePanel garment={garment} />
        <PurchasePanel garment={garment} />
        <Stack>
          <AddToBatchRow garment={garment} />
          <StylePieceRow garment={garment} />
        </Stack>
        <GarmentFacts garment={garment} />
        <Button
          kind="quiet"
          destructive
          icon={Trash}
          label={t('delete.action')}
          testID="garment-delete"
          busy={deletion.isPending}
          onPress={() => void confirmDeletion(garment).catch(toastFailure)}
        />
      </Stack>
    </Screen>
  );
}
