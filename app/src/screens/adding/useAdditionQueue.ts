import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components';
import { navigator } from '@/navigation/routes';
import { useSession } from '@/queries/session';
import { useOnline } from '@/services/connection';
import {
  dropAdditions,
  requeueInterruptedAdditions,
  sendAddition,
  useActivity,
  useAdditions,
} from '@/stores/additions';
import { toastFailure } from '../shared/FailureNotice';

/** One photo uploads while another is analysed. */
const AT_ONCE = 2;

/** Sends waiting photos whenever there is a connection, and opens one that was added by itself. */
export function useAdditionQueue(): void {
  const { t } = useTranslation('wardrobe');
  const profileId = useSession().account?.profileId;
  const additions = useAdditions();
  const online = useOnline();
  const next = useActivity(activity => {
    const sending = additions.filter(({ id }) => typeof activity[id] === 'number');
    if (!online || sending.length >= AT_ONCE) return undefined;
    return additions.find(({ id, status }) => status === 'waiting' && activity[id] === undefined);
  });
  const arrived = additions.find(({ status, alone }) => status === 'added' && alone);

  useEffect(() => {
    if (profileId) requeueInterruptedAdditions(profileId);
  }, [profileId]);

  useEffect(() => {
    if (next) void sendAddition(next);
  }, [next]);

  useEffect(() => {
    if (!arrived) return;
    const { id, suggestedName: name = '' } = arrived;
    const open = () => navigator.navigate('GarmentEdit', { id, justAdded: true });
    if (navigator.getCurrentRoute()?.name === 'Wardrobe') open();
    else showToast(t('add.added', { name }), { label: t('adding.review'), onPress: open });
    dropAdditions([arrived]).catch(toastFailure);
  }, [arrived, t]);
}
