import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator } from 'react-native';
import { useColours } from '@/theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  steps: string[];
  /** The step under way. */
  current: number;
  testID: string;
}

/** A checklist that follows a job. */
export function Steps({ steps, current, testID }: Props) {
  const { ink } = useColours();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={steps[current]}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={current}
      aria-live="polite"
      gap="md"
      testID={testID}
    >
      {steps.map((step, index) => (
        <Row key={index} gap="md">
          {index < current && <Icon glyph={CircleCheck} size={20} colour="positive" />}
          {index === current && <ActivityIndicator aria-hidden color={ink} />}
          {index > current && <Icon glyph={Circle} size={20} colour="border" />}
          <Text
            preset={index === current ? 'action' : 'body'}
            colour={index > current ? 'muted' : 'ink'}
            style={{ flex: 1 }}
          >
            {step}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
