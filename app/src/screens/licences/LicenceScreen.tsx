import { Header, Screen, Stack, Text } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import notices from './notices.json';

export function LicenceScreen({ navigation, route }: ScreenProps<'Licence'>) {
  const { name, textIndex } = route.params;
  // One view per paragraph, because iOS does not draw a text view taller than its texture limit.
  const paragraphs = notices.texts[textIndex]?.split('\n\n') ?? [];
  return (
    <Screen testID="licence-screen" header={<Header onBack={() => navigation.goBack()} />}>
      <Text role="heading" preset="heading">
        {name}
      </Text>
      <Stack gap="md">
        {paragraphs.map((paragraph, index) => (
          <Text key={index} selectable preset="small" colour="muted">
            {paragraph}
          </Text>
        ))}
      </Stack>
    </Screen>
  );
}
