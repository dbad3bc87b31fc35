import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { radius, space, themedStyles, useColours } from '@/theme';
import { type Glyph, Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon?: Glyph;
  drawing?: ReactNode;
  title: string;
  body: string;
  testID: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that is empty, has failed or is offline. */
export function StateView({ icon, drawing, title, body, testID, children }: Props) {
  const styles = useStyles();
  return (
    <ScrollView
      testID={testID}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <Stack gap="sm" align="center">
        {drawing}
        {icon && (
          <View style={styles.disc}>
            <Icon glyph={icon} size={32} />
          </View>
        )}
        <Text role="heading" preset="title" centred style={styles.title}>
          {title}
        </Text>
        <Text colour="muted" centred>
          {body}
        </Text>
      </Stack>
      <Stack gap="sm">{children}</Stack>
    </ScrollView>
  );
}

export function LoadingView() {
  const { t } = useTranslation();
  const { muted } = useColours();
  return (
    <Stack fill justify="center" testID="state-loading">
      <ActivityIndicator size="large" color={muted} aria-label={t('loading')} />
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.xl, padding: space.xl },
  disc: { padding: space.xl, borderRadius: radius.round, backgroundColor: colours.track },
  title: { marginTop: space.md },
}));
