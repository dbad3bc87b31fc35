import { isSized } from '@hemline/domain';
import { useController, useWatch } from 'react-hook-form';
import { SizeChartEditor } from '../../size/SizeChartEditor';
import type { DetailsControl } from '../detailsForm';

export function ChartField({ control }: { control: DetailsControl }) {
  const { field: chart, fieldState } = useController({ control, name: 'sizeChart' });
  const { field: kind } = useController({ control, name: 'chartKind' });
  const category = useWatch({ control, name: 'category' });
  if (!isSized(category) && !fieldState.invalid) return null;
  return (
    <SizeChartEditor
      rows={chart.value}
      kind={kind.value}
      onChangeRows={chart.onChange}
      onChangeKind={kind.onChange}
      showProblems={fieldState.invalid}
    />
  );
}
