import { BODY_BOUNDS_CM } from '@hemline/domain';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LengthField } from '../shared/LengthField';
import { heightNotation, plainNotation } from '../shared/lengthText';
import { useLengths } from '../shared/useLengths';
import type { CompleteDraft, Draft, DraftField } from './draft';

export type DraftControl = Control<Draft, unknown, CompleteDraft>;

interface Props {
  control: DraftControl;
  name: DraftField;
  /** Given while the value is an estimate. */
  errorCm?: number;
  hint?: string;
  onFocus?: () => void;
}

export function MeasureField({ control, name, errorCm, hint, onFocus }: Props) {
  const { t } = useTranslation(['measurements', 'common']);
  const { unit, formatLength, formatHeight } = useLengths();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  const isHeight = name === 'heightCm';
  const inFeet = isHeight && unit === 'in';
  const format = isHeight ? formatHeight : formatLength;
  const { min, max } = BODY_BOUNDS_CM[name];
  const problem = Number.isNaN(value)
    ? t('notALength', { example: format((min + max) / 2) })
    : t('outOfRange', { min: format(min), max: format(max) });
  const range = errorCm === undefined ? undefined : { length: formatLength(errorCm) };
  const suffix = inFeet ? undefined : t(`common:unit.${unit}`);

  return (
    <LengthField
      ref={ref}
      label={t(`name.${name}`)}
      testID={`measurements-${name.replace('Cm', '')}`}
      cm={value}
      onChangeCm={onChange}
      onFocus={onFocus}
      onBlur={onBlur}
      notation={isHeight ? heightNotation : plainNotation}
      placeholder={isHeight ? t('optional') : undefined}
      hint={hint}
      error={fieldState.invalid ? problem : undefined}
      trailing={range ? t('errorRange', range) : suffix}
      {...(range && { accessibilityHint: t('errorRangeSpoken', range) })}
    />
  );
}
