import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { overPhoto, radius, shadow, space, themedStyles } from '@/theme';
import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

// The question outlives its answer, so that the text stays while the dialog fades.
const useDialog = create<{ question?: Question; resolve?: (confirmed: boolean) => void }>(
  () => ({}),
);

function answer(confirmed: boolean) {
  useDialog.getState().resolve?.(confirmed);
  useDialog.setState({ resolve: undefined });
}

/** Asks in the one `DialogHost`, and resolves to whether the user agreed. */
export function ask(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise(resolve => useDialog.setState({ question, resolve }));
}

export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question, resolve } = useDialog();
  const insets = useSafeAreaInsets();
  if (!question) return null;

  return (
    <Modal
      visible={resolve !== undefined}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={question.title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre} bounces={false}>
        <Stack
          gap="sm"
          testID="dialog"
          style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          <Text role="heading" preset="heading" centred>
            {question.title}
          </Text>
          <Text colour="muted" centred style={styles.body}>
            {question.body}
          </Text>
          <Button
            label={question.confirmLabel}
            destructive={question.destructive}
            testID="dialog-confirm"
            onPress={() => answer(true)}
          />
          <Button
            kind="quiet"
            label={question.cancelLabel ?? t('cancel')}
            testID="dialog-cancel"
            onPress={() => answer(false)}
          />
        </Stack>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(colours => ({
  scrim: { backgroundColor: overPhoto.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  dialog: {
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.xl,
    backgroundColor: colours.raised,
    boxShadow: shadow.overlay,
  },
  body: { marginBottom: space.md },
}));
