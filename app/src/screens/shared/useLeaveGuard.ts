import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '@/components';

/** Asks before a screen with unsaved changes closes. Call the result once they are saved. */
export function useLeaveGuard(
  unsaved: boolean,
  wording?: Partial<Parameters<typeof ask>[0]>,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  const confirm = () =>
    ask({
      title: t('unsaved.title'),
      body: t('unsaved.body'),
      confirmLabel: t('unsaved.leave'),
      cancelLabel: t('unsaved.stay'),
      destructive: true,
      ...wording,
    });

  usePreventRemove(unsaved, ({ data }) => {
    const leave = (agreed: boolean) => {
      if (agreed) navigation.dispatch(data.action);
    };
    if (released.current) leave(true);
    else void confirm().then(leave);
  });

  return () => {
    released.current = true;
  };
}
