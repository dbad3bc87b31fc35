import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { margin, space } from '@/theme';
import { FailureNotice } from '../shared/FailureNotice';

interface Props {
  error: Error | null;
  onRetry?: () => void;
  onDismiss: () => void;
}

export function AddFailure({ error, onRetry, onDismiss }: Props) {
  const { t } = useTranslation();
  if (!error) return null;
  const action = { label: t(onRetry ? 'retry' : 'close'), onPress: onRetry ?? onDismiss };
  return (
    <View style={{ paddingHorizontal: margin.pictures, paddingBottom: space.sm }}>
      <FailureNotice error={error} testID="wardrobe-add-error" action={action} />
    </View>
  );
}
