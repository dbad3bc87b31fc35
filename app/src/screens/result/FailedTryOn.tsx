import type { RefusalCode, TryOn } from '@hemline/domain';
import Coins from 'lucide-react-native/icons/coins';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Button, Notice, StateView } from '@/components';
import { navigator, type ScreenProps } from '@/navigation/routes';
import { Failure } from '@/services/failure';
import { failureText } from '../shared/FailureNotice';

const REMEDIES: Partial<Record<RefusalCode, 'adjust' | 'retake'>> = {
  garment_undrawable: 'adjust',
  render_distorted: 'adjust',
  render_unchanged: 'adjust',
  render_uncovered: 'retake',
  no_person: 'retake',
  unsafe_picture: 'retake',
};

export function FailedTryOn({
  tryOn,
  navigation,
}: { tryOn: TryOn } & Pick<ScreenProps<'Result'>, 'navigation'>) {
  const { t } = useTranslation(['result', 'common']);
  const cause = tryOn.failure ?? 'render_failed';
  const remedy = REMEDIES[cause];

  const startAgain = () => navigation.replace('TryOn', { garmentIds: tryOn.garmentIds });
  const fix = () => {
    // Try on goes underneath, so that it is what the owner comes back to.
    startAgain();
    if (remedy === 'adjust') navigator.navigate('Cutout', { id: tryOn.garmentId });
    else navigator.navigate('ReferencePhoto');
  };

  return (
    <StateView
      icon={ImageOff}
      title={t('failed.title')}
      body={failureText(new Failure(cause))}
      testID="result-failed"
    >
      {tryOn.creditCharged && (
        <Notice icon={Coins} message={t('failed.refunded')} testID="result-refunded" />
      )}
      {remedy && <Button label={t(`failed.${remedy}`)} testID="result-fix" onPress={fix} />}
      <Button
        kind={remedy ? 'quiet' : 'filled'}
        label={t('common:retry')}
        testID="result-retry"
        onPress={startAgain}
      />
    </StateView>
  );
}
