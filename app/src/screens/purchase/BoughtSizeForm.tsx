import { advisedSize, type Garment, orderedSizes, SIZE_NAME_CHARACTERS } from '@hemline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Button, Chip, Field, Section } from '@/components';
import { useMarkBought } from '@/queries/purchases';
import { useSizeAdvice } from '@/queries/sizeAdvice';
import { FailureNotice } from '../shared/FailureNotice';
import { SizeChips } from '../size/SizeChips';

export function BoughtSizeForm({ garment, onClose }: { garment: Garment; onClose: () => void }) {
  const { t } = useTranslation(['purchase', 'common']);
  const { advice } = useSizeAdvice(garment);
  const marking = useMarkBought(garment);
  const rows = orderedSizes(garment);
  const [size, setSize] = useState(
    (garment.status === 'bought' ? garment.boughtSize : advisedSize(advice)) ?? '',
  );
  const [isTyping, setTyping] = useState(rows.every(row => row.size !== size && size !== ''));

  const choose = (chosen: string) => {
    setSize(chosen);
    setTyping(chosen === '');
  };
  const confirm = () => marking.mutate(size.trim() || null, { onSuccess: onClose });

  return (
    <>
      {rows.length > 0 && (
        <Section title={t('whichSize')}>
          <SizeChips
            label={t('whichSize')}
            testID="purchase-size"
            rows={rows}
            value={isTyping ? null : size}
            onChange={choose}
          >
            <Chip
              label={t('otherSize')}
              testID="purchase-other-size"
              selected={isTyping}
              onPress={() => choose('')}
            />
          </SizeChips>
        </Section>
      )}
      {isTyping && (
        <Field
          label={t(rows.length > 0 ? 'sizeOnLabel' : 'whichSize')}
          testID="purchase-typed-size"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={SIZE_NAME_CHARACTERS}
          value={size}
          onChangeText={setSize}
          onSubmitEditing={confirm}
        />
      )}
      <FailureNotice error={marking.error} testID="purchase-error" />
      <AdaptiveRow gap="sm">
        <Button
          kind="quiet"
          compact
          fill
          label={t('common:cancel')}
          testID="purchase-cancel"
          onPress={onClose}
        />
        <Button
          kind="outline"
          compact
          fill
          label={t('confirm')}
          testID="purchase-confirm"
          busy={marking.isPending}
          onPress={confirm}
        />
      </AdaptiveRow>
    </>
  );
}
