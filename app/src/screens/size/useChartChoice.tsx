import type { ChartReading, FoundChart } from '@hemline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '@/components';
import { ReadingQuestion } from './ReadingQuestion';

export const sizesIn = ({ readings }: FoundChart): string =>
  readings[0].sizeChart.map(({ size }) => size).join(', ');

/** The chart's one meaning, where there is nothing to ask. */
export const sureReading = (chart: FoundChart | undefined): ChartReading | undefined =>
  chart?.readings.length === 1 ? chart.readings[0] : undefined;

/** Narrows charts down to one reading, asking in `sheet` only what is in doubt. */
export function useChartChoice(onChosen: (reading: ChartReading, chart: FoundChart) => void) {
  const { t } = useTranslation('size');
  const [charts, setCharts] = useState<FoundChart[]>([]);
  const [open, setOpen] = useState(false);
  const only = (among: FoundChart[]) => (among.length === 1 ? among[0] : undefined);

  const choose = (reading: ChartReading, chart: FoundChart) => {
    setOpen(false);
    onChosen(reading, chart);
  };
  const offer = (found: FoundChart[]) => {
    const chart = only(found);
    const reading = sureReading(chart);
    if (chart && reading) {
      choose(reading, chart);
    } else {
      setCharts(found);
      setOpen(true);
    }
  };

  const inDoubt = only(charts);
  const sheet = (
    <Sheet
      title={t(inDoubt ? 'question.title' : 'question.whichChart')}
      testID="chart-choice"
      open={open}
      onClose={() => setOpen(false)}
    >
      {inDoubt ? (
        <ReadingQuestion chart={inDoubt} onAnswer={reading => choose(reading, inDoubt)} />
      ) : (
        charts.map((chart, index) => (
          <ListRow
            key={index}
            label={chart.title ?? t('question.untitled', { number: index + 1 })}
            description={sizesIn(chart)}
            testID={`chart-choice-${index + 1}`}
            onPress={() => offer([chart])}
          />
        ))
      )}
    </Sheet>
  );
  return { offer, sheet };
}
