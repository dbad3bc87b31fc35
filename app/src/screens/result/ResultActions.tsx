import type { TryOn } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row, showToast } from '@/components';
import { useKeepTryOn } from '@/queries/tryOns';
import { FailureNotice } from '../shared/FailureNotice';

interface Props {
  tryOn: TryOn;
  discarding: boolean;
  onDiscard: () => void;
}

export function ResultActions({ tryOn, discarding, onDiscard }: Props) {
  const { t } = useTranslation(['result', 'common']);
  const navigation = useNavigation();
  const keeping = useKeepTryOn();
  const kept = tryOn.status === 'kept' && !keeping.isPending;

  return (
    <>
      <FailureNotice error={keeping.error} testID="result-error" />
      <Row gap="sm">
        <Button
          kind="quiet"
          label={t('discard.action')}
          testID="result-discard"
          busy={discarding}
          onPress={onDiscard}
        />
        {kept ? (
          <Button
            fill
            label={t('common:done')}
            testID="result-done"
            onPress={() => navigation.goBack()}
          />
        ) : (
          <Button
            fill
            label={t('keep')}
            testID="result-keep"
            disabled={discarding}
            busy={keeping.isPending}
            onPress={() => keeping.mutate(tryOn, { onSuccess: () => showToast(t('kept')) })}
          />
        )}
      </Row>
    </>
  );
}
