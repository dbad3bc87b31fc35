import type { LengthUnit } from '@hemline/domain';
import { useState } from 'react';
import { Field, type FieldProps } from '@/components';
import { type Notation, plainNotation } from './lengthText';
import { useLengths } from './useLengths';

interface Props extends Omit<FieldProps, 'value' | 'onChangeText'> {
  /** Null while the field is empty, and NaN while its text is not a length. */
  cm: number | null;
  onChangeCm: (cm: number | null) => void;
  notation?: Notation;
}

/** Holds centimetres and shows the owner's unit, so an untouched value is never rounded. */
export function LengthField({ cm, onChangeCm, notation = plainNotation, ...field }: Props) {
  const { unit } = useLengths();
  const [typed, setTyped] = useState<{ text: string; cm: number | null; unit: LengthUnit }>();
  const written = cm === null || Number.isNaN(cm) ? '' : notation.write(cm, unit);
  const stillTyped = typed && Object.is(typed.cm, cm) && (typed.unit === unit || written === '');

  const onChangeText = (text: string) => {
    const read = text.trim() === '' ? null : (notation.read(text, unit) ?? NaN);
    setTyped({ text, cm: read, unit });
    onChangeCm(read);
  };

  return (
    <Field
      keyboardType="decimal-pad"
      selectTextOnFocus
      autoCorrect={false}
      maxLength={24}
      value={stillTyped ? typed.text : written}
      onChangeText={onChangeText}
      {...field}
    />
  );
}
