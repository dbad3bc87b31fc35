import { type Garment, togglePiece, TRY_ON_COST } from '@hemline/domain';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footnote, Header, ListRow, Notice, Screen, Stack } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useGarments } from '@/queries/garments';
import { useOnline } from '@/services/connection';
import { failureOf } from '@/services/failure';
import { useReferencePhoto } from '@/stores/referencePhoto';
import { CreditBalance } from '../shared/CreditBalance';
import { ConnectionNotice, FailureNotice } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { useTryOnTerms } from '../shared/useTryOnTerms';
import { AssumedHeightNotice } from './AssumedHeightNotice';
import { Pairing } from './Pairing';
import { PiecePicker } from './PiecePicker';
import { PieceRow } from './PieceRow';
import { TryOnProgress } from './TryOnProgress';
import { useSubmission } from './useSubmission';

/** What will be drawn and what it costs, before any credit is spent. */
export function TryOnScreen({ navigation, route }: ScreenProps<'TryOn'>) {
  const { t } = useTranslation('tryOn');
  const query = useGarments();
  const photo = useReferencePhoto();
  const online = useOnline();
  const cost = useTryOnTerms()?.cost ?? TRY_ON_COST;
  const { submission, sent } = useSubmission();
  const [picking, setPicking] = useState(false);

  const wardrobe = query.data;
  const pieces = route.params.garmentIds.flatMap(
    id => wardrobe?.find(each => each.id === id) ?? [],
  );
  if (!wardrobe || pieces.length === 0) {
    return <QueryStateScreen title={t('title')} query={{ ...query, data: wardrobe && null }} />;
  }

  const header = (
    <Header title={t('title')} onBack={() => navigation.goBack()} trailing={<CreditBalance />} />
  );
  if (sent !== null) {
    return <TryOnProgress header={header} uri={photo?.uri} sent={sent} stage={null} />;
  }

  const toggle = (piece: Garment) => {
    submission.reset();
    const garmentIds = togglePiece(pieces, piece).map(({ id }) => id);
    if (garmentIds.length > 0) navigation.setParams({ garmentIds });
  };
  const submit = (photoId: string) =>
    submission.mutate(
      { garments: pieces, photoId },
      {
        onSuccess: tryOn => {
          if (tryOn) navigation.replace('Result', { id: tryOn.id });
        },
        onError: error => {
          if (failureOf(error).kind !== 'no_credits') return;
          submission.reset();
          navigation.navigate('Credits', { returning: true });
        },
      },
    );
  const openPhoto = () => navigation.navigate('ReferencePhoto');

  const actions = (
    <>
      <ConnectionNotice message={t('needsConnection')} />
      {online && <FailureNotice error={submission.error} testID="try-on-error" />}
      {photo ? (
        <>
          <Button
            label={cost > 0 ? t('submit', { count: cost }) : t('submitIncluded')}
            testID="try-on-submit"
            disabled={!online || pieces.some(({ cutout }) => cutout.placement === 'undrawable')}
            busy={submission.isPending}
            onPress={() => submit(photo.id)}
          />
          <Footnote icon={Lock} text={t('privacy')} />
        </>
      ) : (
        <>
          {online && <Notice message={t('photoNeeded')} testID="try-on-photo-needed" />}
          <Button label={t('addPhoto')} testID="try-on-add-photo" onPress={openPhoto} />
        </>
      )}
    </>
  );

  return (
    <Screen testID="try-on-screen" header={header} footer={actions}>
      <Stack gap="sm" style={{ flexGrow: 1 }}>
        <Pairing photo={photo} pieces={pieces} onPhoto={openPhoto} />
        <Stack>
          {pieces.map((piece, index) => (
            <PieceRow
              key={piece.id}
              garment={piece}
              leads={index === 0}
              onEdit={() => navigation.navigate('GarmentEdit', { id: piece.id })}
              onAdjust={() => navigation.navigate('Cutout', { id: piece.id })}
              onRemove={pieces.length > 1 ? () => toggle(piece) : undefined}
            />
          ))}
          {wardrobe.length > 1 && (
            <ListRow
              icon={Plus}
              label={t('add.action')}
              description={t('add.body')}
              testID="try-on-add-piece"
              onPress={() => setPicking(true)}
            />
          )}
        </Stack>
        {photo && <AssumedHeightNotice />}
      </Stack>
      <PiecePicker
        open={picking}
        wardrobe={wardrobe}
        pieces={pieces}
        onToggle={toggle}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}
