import type { Garment } from '@hemline/domain';
import { useState } from 'react';
import { useUpdateGarment } from '@/queries/garments';
import { changeAddition } from '@/stores/additions';
import type { Addition } from '@/stores/deviceRecord';
import { type Kind, KindSheet } from '../garment/KindSheet';
import { plainName } from '../garment/labels';
import { toastFailure } from '../shared/FailureNotice';

/** Corrects what a new piece is. Its name follows, unless the owner has given it their own. */
export function useKindCorrection() {
  const update = useUpdateGarment();
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState<{ garment: Garment; addition: Addition; kind: Kind }>();

  const save = async ({ garment, addition, kind }: NonNullable<typeof draft>) => {
    setOpen(false);
    if (kind.subtype === garment.subtype) return;
    const suggestedName = plainName({ ...garment, ...kind });
    const name = garment.name === addition.suggestedName ? suggestedName : garment.name;
    await update.mutateAsync({ garment, changes: { ...kind, name } });
    changeAddition(addition.id, { suggestedName });
  };

  return {
    start(garment: Garment, addition: Addition) {
      const { category, subtype } = garment;
      setDraft({ garment, addition, kind: { category, subtype } });
      setOpen(true);
    },
    sheet: draft && (
      <KindSheet
        open={open}
        kind={draft.kind}
        onChange={kind => setDraft({ ...draft, kind })}
        onClose={() => void save(draft).catch(toastFailure)}
      />
    ),
  };
}
