import type { LengthUnit } from '@hemline/domain';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Field, type FieldProps, KeyboardAccessory } from '@/components';
import { appendUnit, type Notation, plainNotation } from './lengthText';
import { UnitKeys } from './UnitKeys';
import { useLengths } from './useLengths';

interface Props extends Omit<FieldProps, 'value' | 'onChangeText'> {
  /** Null while the field is empty, and NaN while its text is not a length. */
  cm: number | null;
  onChangeCm: (cm: number | null) => void;
  notation?: Notation;
}

/** A browser's keyboard has letters, and a click on a key would take the focus from the field. */
const HAS_UNIT_KEYS = Platform.OS !== 'web';

/** Holds centimetres and shows the owner's unit, so an untouched value is never rounded. */
export function LengthField(props: Props) {
  const { cm, onChangeCm, notation = plainNotation, onFocus, onBlur, ...field } = props;
  const { unit } = useLengths();
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState<{ text: string; cm: number | null; unit: LengthUnit }>();
  const written = cm === null || Number.isNaN(cm) ? '' : notation.write(cm, unit);
  const stillTyped = typed && Object.is(typed.cm, cm) && (typed.unit === unit || written === '');
  const value = stillTyped ? typed.text : written;

  const onChangeText = (text: string) => {
    const read = text.trim() === '' ? null : (notation.read(text, unit) ?? NaN);
    setTyped({ text, cm: read, unit });
    onChangeCm(read);
  };

  return (
    <>
      <Field
        keyboardType="decimal-pad"
        selectTextOnFocus
        autoCorrect={false}
        maxLength={24}
        value={value}
        onChangeText={onChangeText}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          // A valid length is rewritten in the owner's unit.
          if (written !== '') setTyped(undefined);
          onBlur?.(event);
        }}
        {...field}
      />
      {focused && HAS_UNIT_KEYS && (
        <KeyboardAccessory>
          <UnitKeys
            units={notation.unitKeys}
            onPress={key => onChangeText(appendUnit(value, key))}
          />
        </KeyboardAccessory>
      )}
    </>
  );
}
