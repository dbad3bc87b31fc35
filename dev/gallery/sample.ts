import { type ControlProps, showToast } from '@/components';

/** A control that answers a press with its own name. */
export function sample(label: string): ControlProps {
  return { label, testID: `sample-${label}`, onPress: () => showToast(label) };
}
