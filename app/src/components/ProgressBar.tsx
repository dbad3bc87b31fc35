import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useColours } from '@/theme';

export function ProgressBar({ label, share }: { label: string; share: number }) {
  const { ink, track } = useColours();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Bar
        progress={share}
        animated={!useReducedMotion()}
        width={null}
        borderWidth={0}
        color={ink}
        unfilledColor={track}
      />
    </View>
  );
}
