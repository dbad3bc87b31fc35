import {
  CHART_BOUNDS_CM,
  CHART_MEASURES,
  SIZE_NAME_CHARACTERS,
  type SizeRow,
} from '@hemline/domain';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, FieldError, FontScaleLimit, IconButton, Row, Stack, Text } from '@/components';
import { size, space } from '@/theme';
import { LengthField } from '../shared/LengthField';
import { useLengths } from '../shared/useLengths';
import { type CellProblem, rowProblems } from './chartDraft';

interface Props {
  rows: SizeRow[];
  onChange: (rows: SizeRow[]) => void;
  showProblems: boolean;
}

export function ChartTable({ rows, onChange, showProblems }: Props) {
  return (
    <FontScaleLimit area="singleLine">
      <Stack gap="xs">
        <Headings />
        {rows.map((row, index) => (
          <ChartRow
            key={index}
            number={index + 1}
            row={row}
            problems={showProblems ? rowProblems(row, rows) : {}}
            onChange={changed => onChange(rows.map(other => (other === row ? changed : other)))}
            onRemove={() => onChange(rows.filter(other => other !== row))}
          />
        ))}
      </Stack>
    </FontScaleLimit>
  );
}

function Headings() {
  const { t } = useTranslation('size');
  const headings = [t('chart.size'), ...CHART_MEASURES.map(measure => t(`measure.${measure}`))];
  return (
    <Row aria-hidden gap="xs" style={styles.headings}>
      {headings.map(heading => (
        <Text
          key={heading}
          preset="tag"
          colour="muted"
          centred
          numberOfLines={1}
          style={styles.heading}
        >
          {heading}
        </Text>
      ))}
    </Row>
  );
}

interface RowProps {
  number: number;
  row: SizeRow;
  problems: ReturnType<typeof rowProblems>;
  onChange: (row: SizeRow) => void;
  onRemove: () => void;
}

function ChartRow({ number, row, problems, onChange, onRemove }: RowProps) {
  const { t } = useTranslation('size');
  const { formatLength } = useLengths();
  const bounds = { min: formatLength(CHART_BOUNDS_CM.min), max: formatLength(CHART_BOUNDS_CM.max) };
  const describe = (problem?: CellProblem) => problem && t(`chart.${problem}`, bounds);
  const firstProblem = describe(Object.values(problems)[0]);

  return (
    <Stack gap="xs">
      <Row gap="xs" style={styles.row}>
        <Stack fill>
          <Field
            cell
            label={t('chart.cell', { measure: t('chart.size'), row: number })}
            testID={`chart-${number}-size`}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={SIZE_NAME_CHARACTERS}
            value={row.size}
            error={describe(problems.size)}
            onChangeText={name => onChange({ ...row, size: name })}
          />
        </Stack>
        {CHART_MEASURES.map(measure => (
          <Stack key={measure} fill>
            <LengthField
              cell
              label={t('chart.cell', { measure: t(`measure.${measure}`), row: number })}
              testID={`chart-${number}-${measure.replace('Cm', '')}`}
              cm={row[measure] ?? null}
              error={describe(problems[measure])}
              onChangeCm={cm => onChange({ ...row, [measure]: cm ?? undefined })}
            />
          </Stack>
        ))}
        <IconButton
          kind="bare"
          icon={X}
          label={t('chart.remove', { row: number })}
          testID={`chart-${number}-remove`}
          onPress={onRemove}
        />
      </Row>
      {firstProblem && <FieldError testID={`chart-${number}-error`} message={firstProblem} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.md },
  headings: { marginRight: size.touch + space.xs - space.md },
  heading: { flex: 1 },
});
