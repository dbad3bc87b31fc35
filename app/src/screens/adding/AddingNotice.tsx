import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useAdditions } from '@/stores/additions';
import { FailureNotice } from '../shared/FailureNotice';
import { remedyFor } from './remedy';
import { summaryOf } from './summary';

/** Leads to the review grid. A photo by itself needs none, and says here why it failed. */
export function AddingNotice() {
  const { t } = useTranslation('wardrobe');
  const navigation = useNavigation();
  const additions = useAdditions();
  const [first] = additions;
  if (!first) return null;

  if (additions.length === 1 && first.alone) {
    const { failure, retry, remove } = remedyFor(first);
    const error = first.status === 'failed' && failure;
    return <FailureNotice error={error} testID="wardrobe-add-error" action={retry ?? remove} />;
  }
  const { text, failed } = summaryOf(additions);
  return (
    <Notice
      tone={failed > 0 ? 'problem' : 'info'}
      icon={Images}
      message={text}
      testID="wardrobe-adding"
      action={{ label: t('adding.review'), onPress: () => navigation.navigate('Adding') }}
    />
  );
}
