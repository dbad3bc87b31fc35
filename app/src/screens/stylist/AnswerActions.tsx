import type { Day, Garment, Outfit } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Button, showToast } from '@/components';
import { useOutfit, useSaveOutfit } from '@/queries/outfits';
import { idsOf } from '../outfits/usePieces';
import { DaySheet } from '../planner/DaySheet';
import { planOutfit } from '../planner/planOutfit';
import { toastFailure } from '../shared/FailureNotice';

interface Props extends Pick<Outfit, 'id' | 'name'> {
  pieces: Garment[];
  date: Day | null;
}

/** The outfit is saved under its answer's id, so it is saved once however it is reached. */
export function AnswerActions({ id, name, pieces, date }: Props) {
  const { t } = useTranslation(['stylist', 'outfits']);
  const navigation = useNavigation();
  const saved = Boolean(useOutfit(id).data);
  const saving = useSaveOutfit();
  const [planning, setPlanning] = useState(false);
  const itemIds = idsOf(pieces);

  const save = (onSuccess: () => void) =>
    saved
      ? onSuccess()
      : saving.mutate(
          { id, name, itemIds, source: 'stylist' },
          { onSuccess, onError: toastFailure },
        );
  const look = { kind: 'outline', compact: true, fill: true } as const;

  return (
    <AdaptiveRow gap="sm" align="stretch">
      {saved ? (
        <Button
          {...look}
          icon={Check}
          label={t('saved')}
          testID="stylist-saved"
          onPress={() => navigation.navigate('Outfit', { id })}
        />
      ) : (
        <Button
          {...look}
          icon={Bookmark}
          label={t('save')}
          testID="stylist-save"
          busy={saving.isPending}
          onPress={() => save(() => showToast(t('outfits:saved')))}
        />
      )}
      <Button
        {...look}
        icon={CalendarPlus}
        label={t('outfits:plan')}
        testID="stylist-plan"
        onPress={() => setPlanning(true)}
      />
      <Button
        {...look}
        icon={Shirt}
        label={t('tryOn')}
        testID="stylist-try-on"
        onPress={() => navigation.navigate('TryOn', { garmentIds: itemIds })}
      />
      <DaySheet
        open={planning}
        suggested={date}
        onClose={() => setPlanning(false)}
        onChoose={day => save(() => planOutfit(id, day))}
      />
    </AdaptiveRow>
  );
}
