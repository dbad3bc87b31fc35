import type { Garment, HandleName } from '@hemline/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, IconButton, Notice, NudgeBar, Screen, showToast } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useCorrectGarment, useGarment } from '@/queries/garments';
import { ConnectionNotice, FailureNotice } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { CutoutCanvas } from './CutoutCanvas';
import { PieceChoice } from './PieceChoice';
import { useCorrections } from './useCorrections';

export function CutoutScreen({ navigation, route }: ScreenProps<'Cutout'>) {
  const query = useGarment(route.params.id);
  if (!query.data) return <QueryStateScreen query={query} />;
  return <Corrector garment={query.data} onClose={() => navigation.goBack()} />;
}

function Corrector({ garment, onClose }: { garment: Garment; onClose: () => void }) {
  const { t } = useTranslation(['cutout', 'common']);
  const { corrections, cutout, handles, ...draft } = useCorrections(garment);
  const [selected, setSelected] = useState<HandleName>();
  const saving = useCorrectGarment();
  const allowLeaving = useLeaveGuard(draft.changed);

  const onSuccess = () => {
    allowLeaving();
    showToast(t('saved'));
    onClose();
  };

  const tools = (
    <>
      {corrections.handles && (
        <IconButton
          icon={Undo}
          label={t('reset')}
          testID="cutout-reset"
          onPress={draft.resetHandles}
        />
      )}
      <IconButton
        icon={RotateCw}
        label={t('rotate')}
        testID="cutout-rotate"
        onPress={draft.rotate}
      />
    </>
  );
  const at = selected && handles[selected];
  const controls = (
    <>
      <NudgeBar
        testID="cutout-nudge"
        hint={t(Object.keys(handles).length > 0 ? 'hint' : 'hintWithoutHandles')}
        selected={
          at && { name: t(`handle.${selected}`), at, onMove: to => draft.moveHandle(selected, to) }
        }
      />
      <PieceChoice
        pieces={cutout.wornPieces}
        value={corrections.wornPiece ?? garment.category}
        onChange={draft.choosePiece}
      />
      {draft.current && cutout.placement === 'undrawable' && (
        <Notice tone="problem" message={t('undrawable')} testID="cutout-undrawable" />
      )}
      <ConnectionNotice message={t('needsConnection')} />
      <FailureNotice
        error={draft.error}
        testID="cutout-preview-error"
        action={{ label: t('common:retry'), onPress: draft.retry }}
      />
      <FailureNotice error={saving.error} testID="cutout-error" />
      <Button
        label={t(draft.changed ? 'common:save' : 'common:done')}
        testID="cutout-save"
        disabled={!draft.current}
        busy={saving.isPending}
        onPress={
          draft.changed ? () => saving.mutate({ garment, corrections }, { onSuccess }) : onClose
        }
      />
    </>
  );

  return (
    <Screen
      testID="cutout-screen"
      layout="fill"
      header={<Header title={t('title')} onBack={onClose} trailing={tools} />}
      footer={controls}
    >
      <CutoutCanvas
        label={garment.name}
        cutout={cutout}
        busy={!draft.current && !draft.error}
        handles={handles}
        selected={selected}
        onSelect={setSelected}
        onMove={draft.moveHandle}
      />
    </Screen>
  );
}
