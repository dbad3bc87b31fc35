import { StyleSheet } from 'react-native';
import { size, space } from '@/theme';
import { SlidingTrack } from './SlidingTrack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  testID: string;
  options: readonly { value: Value; label: string; note?: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>(props: Props<Value>) {
  const { label, testID, options, value, onChange } = props;
  const index = options.findIndex(option => option.value === value);
  return (
    <SlidingTrack role="radiogroup" label={label} count={options.length} index={index}>
      {options.map(option => {
        const colour = option.value === value ? 'ink' : 'muted';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={[option.label, option.note].filter(Boolean).join(', ')}
            testID={`${testID}-${String(option.value)}`}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text preset="label" colour={colour} numberOfLines={1}>
              {option.label}
            </Text>
            {option.note !== undefined && (
              <Text preset="caption" colour={colour} numberOfLines={1}>
                {option.note}
              </Text>
            )}
          </Tappable>
        );
      })}
    </SlidingTrack>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
});
