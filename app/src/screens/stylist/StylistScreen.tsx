import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ask, FontScaleLimit, IconButton, Intro, KeyboardRoom, Screen, Stack } from '@/components';
import { useChat, useClearChat, useUnansweredQuestion } from '@/queries/stylist';
import { useOnline } from '@/services/connection';
import { margin, space } from '@/theme';
import { OutfitDrawing } from '../outfits/OutfitDrawing';
import { ConnectionNotice, toastFailure } from '../shared/FailureNotice';
import { QueryState } from '../shared/QueryState';
import { TabHeader } from '../shared/TabHeader';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { Suggestions } from './Suggestions';
import { useConsultation } from './useConsultation';

export function StylistScreen() {
  const { t } = useTranslation('stylist');
  const query = useChat();
  const online = useOnline();
  const { say } = useConsultation();
  const sent = useUnansweredQuestion();

  const messages = query.data ?? [];
  // The stored exchange can arrive before the call returns.
  const unanswered = messages.some(({ id }) => id === sent?.question.requestId) ? undefined : sent;
  const disabled = !online || unanswered?.error === null;
  const replies = messages[0]?.replies ?? [];

  function chat() {
    if (messages.length > 0 || unanswered)
      return <Conversation messages={messages} unanswered={unanswered} />;
    if (!query.data) return <QueryState query={query} />;
    return (
      <ScrollView
        testID="stylist-empty"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.welcome}
      >
        <OutfitDrawing side={140} />
        <Intro title={t('empty.title')} body={t('empty.body')} />
        <Suggestions
          texts={t('openers', { returnObjects: true })}
          disabled={disabled}
          onPick={say}
        />
      </ScrollView>
    );
  }

  return (
    <Screen
      testID="stylist-screen"
      layout="fill"
      inTab
      header={
        <TabHeader
          title={t('title')}
          trailing={messages.length > 0 && <ClearButton />}
          explainsOffline
        />
      }
    >
      <KeyboardRoom>
        {chat()}
        {online && replies.length > 0 && (
          <Suggestions scrolls texts={replies} disabled={disabled} onPick={say} />
        )}
        <FontScaleLimit area="pinned">
          <Stack gap="sm" style={styles.composer}>
            {query.data && <ConnectionNotice message={t('needsConnection')} />}
            <Composer disabled={disabled} onSend={say} />
          </Stack>
        </FontScaleLimit>
      </KeyboardRoom>
    </Screen>
  );
}

function ClearButton() {
  const { t } = useTranslation('stylist');
  const clearing = useClearChat();
  const confirm = async () => {
    const question = {
      title: t('clear.title'),
      body: t('clear.body'),
      confirmLabel: t('clear.action'),
    };
    if (await ask({ ...question, destructive: true })) await clearing.mutateAsync();
  };
  return (
    <IconButton
      icon={Eraser}
      label={t('clear.action')}
      testID="stylist-clear"
      disabled={clearing.isPending}
      onPress={() => void confirm().catch(toastFailure)}
    />
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: margin.text },
  composer: { paddingHorizontal: margin.pictures, paddingTop: space.xs },
});
