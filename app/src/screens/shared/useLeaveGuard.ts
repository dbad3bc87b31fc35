import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { ask } from '@/components';

type Wording = Partial<Parameters<typeof ask>[0]>;

export async function leaveIfAgreed(leave: () => void, wording?: Wording): Promise<void> {
  const agreed = await ask({
    title: t('unsaved.title'),
    body: t('unsaved.body'),
    confirmLabel: t('unsaved.leave'),
    cancelLabel: t('unsaved.stay'),
    destructive: true,
    ...wording,
  });
  if (agreed) leave();
}

/** Asks before a screen with unsaved changes closes. Call the result once they are saved. */
export function useLeaveGuard(unsaved: boolean, wording?: Wording): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (released.current) leave();
    else void leaveIfAgreed(leave, wording);
  });

  return () => {
    released.current = true;
  };
}
