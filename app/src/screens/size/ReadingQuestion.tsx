import { CHART_MEASURES, type ChartReading, type FoundChart, lengthIn } from '@hemline/domain';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { ListRow, Stack, Text } from '@/components';

const ICONS = { garment: Shirt, flat: MoveHorizontal, body: PersonStanding };

interface Props {
  chart: FoundChart;
  onAnswer: (reading: ChartReading) => void;
}

/** Asks what an ambiguous chart means, by one of its own numbers. */
export function ReadingQuestion({ chart: { readings }, onAnswer }: Props) {
  const { t } = useTranslation('size');
  const [{ sizeChart, unit: listedIn }] = readings;
  const [row] = sizeChart;
  if (!row) return null;
  const measure = CHART_MEASURES.find(candidate => row[candidate]) ?? 'chestCm';
  const value = lengthIn(listedIn, row[measure] ?? 0);

  return (
    <Stack testID="chart-question">
      <Text preset="small" colour="muted">
        {t('question.quote', {
          size: row.size,
          measure: t(`measure.${measure}`).toLowerCase(),
          value,
        })}
      </Text>
      {readings.map((reading, index) => (
        <ListRow
          key={index}
          icon={ICONS[reading.chartKind]}
          label={t(`question.${reading.chartKind}.label`, {
            length: t(`question.length.${reading.unit}`, { value }),
          })}
          description={t(`question.${reading.chartKind}.hint`)}
          testID={`chart-reading-${reading.chartKind}-${reading.unit}`}
          onPress={() => onAnswer(reading)}
        />
      ))}
    </Stack>
  );
}
