import {
  type ChartKind,
  chartKindSchema,
  type ChartReading,
  LIMITS,
  oddCells,
  type SizeRow,
} from '@hemline/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ask, Button, Notice, Section, Segmented, showToast, Stack, Text } from '@/components';
import { useLengths } from '../shared/useLengths';
import { ChartImport } from './ChartImport';
import { ChartTable } from './ChartTable';

interface Props {
  rows: SizeRow[];
  kind: ChartKind;
  onChangeRows: (rows: SizeRow[]) => void;
  onChangeKind: (kind: ChartKind) => void;
  /** Off until a save has been tried, so that half-typed rows are not marked. */
  showProblems: boolean;
}

export function SizeChartEditor({ rows, kind, onChangeRows, onChangeKind, showProblems }: Props) {
  const { t } = useTranslation(['size', 'common', 'failures']);
  const { unit } = useLengths();
  const [isTyped, setTyped] = useState(false);
  const hasRows = rows.length > 0;
  const odd = isTyped ? [] : oddCells(rows);

  const type = (typed: SizeRow[]) => {
    setTyped(true);
    onChangeRows(typed);
  };
  const replace = async ({ sizeChart, chartKind, unit: listedIn }: ChartReading) => {
    const question = t('import.replace', { returnObjects: true });
    if (isTyped && rows.some(({ size }) => size) && !(await ask(question))) return;
    setTyped(false);
    onChangeRows(sizeChart);
    onChangeKind(chartKind);
    showToast(t('import.done', { count: sizeChart.length, unit: t(`import.unit.${listedIn}`) }));
  };

  const addRow = (
    <Button
      kind="quiet"
      compact
      icon={Plus}
      label={t(hasRows ? 'chart.add' : 'chart.type')}
      testID="chart-add"
      onPress={() => type([...rows, { size: '' }])}
    />
  );

  return (
    <Section title={t('chart.title')}>
      <Stack gap="sm">
        {hasRows && (
          <Segmented
            label={t('chart.kindLabel')}
            testID="chart-kind"
            options={chartKindSchema.options.map(value => ({
              value,
              label: t(`chart.kind.${value}`),
            }))}
            value={kind}
            onChange={onChangeKind}
          />
        )}
        <Text preset="small" colour="muted">
          {hasRows
            ? t(`chart.kindHint.${kind}`, { unit: t(`import.unit.${unit}`) })
            : t('chart.empty')}
        </Text>
        {hasRows && <ChartTable rows={rows} onChange={type} showProblems={showProblems} />}
        {odd.length > 0 && (
          <Notice
            tone="problem"
            testID="chart-odd"
            message={t('chart.odd', {
              cells: odd
                .map(({ size, measure }) => `${size} ${t(`measure.${measure}`).toLowerCase()}`)
                .join(', '),
            })}
          />
        )}
        {rows.length >= LIMITS.sizeChartRows ? (
          <Notice message={t('failures:chart_too_long', LIMITS)} testID="chart-full" />
        ) : (
          hasRows && addRow
        )}
        <ChartImport onRead={reading => void replace(reading)} />
        {!hasRows && addRow}
      </Stack>
    </Section>
  );
}
