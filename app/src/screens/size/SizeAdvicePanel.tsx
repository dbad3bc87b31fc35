import { type Garment, isSized, orderedSizes } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Panel, Rule } from '@/components';
import { useSizeAdvice } from '@/queries/sizeAdvice';
import { AdviceSummary } from './AdviceSummary';
import { EaseRow } from './EaseRow';
import { FitIndicator } from './FitIndicator';
import { SizeChips } from './SizeChips';

export function SizeAdvicePanel({ garment }: { garment: Garment }) {
  const { t } = useTranslation('size');
  const navigation = useNavigation();
  const [selected, setSelected] = useState<string>();
  const { advice, fit } = useSizeAdvice(garment, selected);
  if (!isSized(garment.category)) return null;

  return (
    <Panel testID="size-advice">
      <AdviceSummary piece={garment} />
      {advice.kind === 'noChart' && (
        <Button
          kind="outline"
          compact
          label={t('advice.addChart')}
          testID="size-add-chart"
          onPress={() => navigation.navigate('GarmentEdit', { id: garment.id })}
        />
      )}
      {fit && (
        <>
          <Rule />
          {garment.sizeChart.length > 1 && (
            <SizeChips
              label={t('advice.compare')}
              testID="size-compare"
              rows={orderedSizes(garment).filter(row => row[fit.girth] !== undefined)}
              value={fit.size}
              onChange={setSelected}
            />
          )}
          <FitIndicator fit={fit.fit} />
          <EaseRow ease={fit.ease} />
        </>
      )}
    </Panel>
  );
}
