import type { StylistMessage } from '@hemline/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Stack, useLayoutSize } from '@/components';
import { useAskStylist, type useUnansweredQuestion } from '@/queries/stylist';
import { margin, space } from '@/theme';
import { FailureNotice } from '../shared/FailureNotice';
import { Message } from './Message';
import { Speech } from './Speech';

interface Props {
  /** The newest first. */
  messages: StylistMessage[];
  unanswered: ReturnType<typeof useUnansweredQuestion>;
}

export function Conversation({ messages, unanswered }: Props) {
  const { t } = useTranslation(['stylist', 'common']);
  const { mutate: askAgain } = useAskStylist();
  const list = useRef<FlatList<StylistMessage>>(null);
  const [room, onLayout] = useLayoutSize();
  const askedId = unanswered?.question.requestId;
  useEffect(() => {
    if (askedId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [askedId]);

  // An answer that is taller than the screen is read from its start.
  const [answer, onAnswerLayout] = useLayoutSize();
  const measured = room.height > 0;
  const showStart = useEffectEvent((height: number) =>
    list.current?.scrollToOffset({ offset: Math.max(0, height - room.height), animated: false }),
  );
  useEffect(() => {
    if (measured) showStart(answer.height);
  }, [answer, measured]);

  const waiting = unanswered && (
    <Stack gap="md" aria-live="polite" style={styles.message}>
      <Speech by="user" text={unanswered.question.text} />
      {unanswered.error ? (
        <FailureNotice
          error={unanswered.error}
          testID="stylist-error"
          action={{ label: t('common:retry'), onPress: () => askAgain(unanswered.question) }}
        />
      ) : (
        <Speech by="stylist" text={t('thinking')} busy />
      )}
    </Stack>
  );
  return (
    <FlatList
      ref={list}
      testID="stylist-chat"
      inverted
      onLayout={onLayout}
      data={messages}
      initialNumToRender={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={waiting}
      renderItem={({ item, index }) => (
        <View
          style={styles.message}
          onLayout={index === 0 && !unanswered ? onAnswerLayout : undefined}
        >
          <Message message={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: margin.pictures, paddingVertical: space.sm },
});
