import type { Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Panel, Rule, Stack, Text } from '@/components';
import { useSizeAdvice } from '@/queries/sizeAdvice';
import { EaseRow } from './EaseRow';
import { FitIndicator } from './FitIndicator';
import { useAdviceText } from './useAdviceText';

export function SizeAdvicePanel({ garment }: { garment: Garment }) {
  const { t } = useTranslation('size');
  const navigation = useNavigation();
  const { advice, fit } = useSizeAdvice(garment);
  const text = useAdviceText(advice);
  if (!text) return null;

  return (
    <Panel testID="size-advice">
      <Stack>
        <Text preset="strong">{text.title}</Text>
        <Text preset="small" colour="muted">
          {text.body}
        </Text>
      </Stack>
      {advice.kind === 'noChart' && (
        <Button
          kind="outline"
          compact
          label={t('advice.addChart')}
          testID="size-add-chart"
          onPress={() => navigation.navigate('GarmentEdit', { id: garment.id })}
        />
      )}
      {advice.kind === 'noMeasurements' && (
        <Button
          kind="outline"
          compact
          label={t('advice.addMeasurements')}
          testID="size-add-measurements"
          onPress={() => navigation.navigate('Measurements')}
        />
      )}
      {fit && (
        <>
          <Rule />
          <FitIndicator fit={fit.fit} />
          <EaseRow ease={fit.ease} />
        </>
      )}
    </Panel>
  );
}
