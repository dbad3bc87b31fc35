import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, size, space, themedStyles, type, useColours } from '@/theme';
import { useMaxFontScale } from './FontScaleLimit';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { type ControlProps, Tappable } from './Tappable';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  testID: string;
  hint?: string;
  error?: string;
  /** A unit or a button, inside the right edge. */
  trailing?: ReactNode;
  /** In a table, which shows the label and any error itself. */
  cell?: boolean;
  /** Where the field's place says what it is for, as under a chat. The label is still spoken. */
  labelHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps) {
  const { label, hint, error, trailing, cell, labelHidden, onFocus, onBlur, ...input } = props;
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const invalid = error !== undefined;

  return (
    <Stack gap="xs">
      {!cell && !labelHidden && <Text preset="label">{label}</Text>}
      <Row style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colours.muted}
          style={[
            styles.input,
            trailing !== undefined && styles.beforeTrailing,
            cell && styles.cell,
            input.numberOfLines !== undefined && styles.lines,
          ]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {typeof trailing === 'string' ? (
          <Text preset="small" colour="muted" style={styles.unit}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </Row>
      {!cell && invalid && <FieldError testID={`${input.testID}-error`} message={error} />}
      {!invalid && hint !== undefined && (
        <Text preset="caption" colour="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** Looks like a field, and opens a sheet to choose its value from. */
export function PickerField({ label, value, ...control }: ControlProps & { value: string }) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text preset="label">{label}</Text>
      <Tappable {...control} label={`${label}, ${value}`} style={styles.box}>
        <Row gap="sm" style={styles.picker}>
          <Text style={styles.chosen}>{value}</Text>
          <Icon glyph={ChevronDown} size={20} colour="muted" />
        </Row>
      </Tappable>
    </Stack>
  );
}

export function FieldError({ message, testID }: { message: string; testID: string }) {
  return (
    <Text role="alert" preset="tag" colour="danger" testID={testID}>
      {message}
    </Text>
  );
}

const BORDER = 1.5;

const useStyles = themedStyles(colours => ({
  box: { borderWidth: BORDER, borderColor: colours.border, borderRadius: radius.md },
  focused: { borderColor: colours.ink },
  invalid: { borderColor: colours.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2 * BORDER,
    paddingHorizontal: space.lg,
    // A line height would push the text off centre on iOS.
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  cell: {
    minHeight: size.touch,
    paddingHorizontal: 0,
    fontSize: type.small.fontSize,
    textAlign: 'center',
  },
  lines: {
    minHeight: 2 * size.field,
    maxHeight: 4 * size.field,
    paddingVertical: space.md,
    verticalAlign: 'top',
  },
  unit: { paddingRight: space.md },
  beforeTrailing: { paddingRight: space.xs },
  picker: { minHeight: size.field - 2 * BORDER, paddingHorizontal: space.lg },
  chosen: { flex: 1 },
}));
