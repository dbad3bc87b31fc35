import { dateOf, type Day, type Garment } from '@hemline/domain';
import { format } from 'date-fns/format';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { navigator } from '@/navigation/routes';
import { useAskStylist } from '@/queries/stylist';

/** Ways to put a question to the stylist from any screen. Each opens the chat. */
export function useConsultation() {
  const { t } = useTranslation('stylist');
  const { mutate } = useAskStylist();

  function say(text: string, garmentId?: string) {
    mutate({ requestId: randomUUID(), text, garmentId });
    navigator.navigate('Tabs', { screen: 'Stylist' }, { pop: true });
  }

  return {
    say,
    stylePiece: ({ id, name }: Garment) => say(t('stylePiece', { name }), id),
    dressFor: (day: Day) => say(t('dressFor', { date: format(dateOf(day), 'd MMMM') })),
  };
}
