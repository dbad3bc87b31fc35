import type { StylistMessage } from '@hemline/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Stack } from '@/components';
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
  const latestId = unanswered?.question.requestId ?? messages[0]?.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [latestId]);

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
      data={messages}
      initialNumToRender={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={waiting}
      renderItem={({ item }) => (
        <View style={styles.message}>
          <Message message={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: margin.pictures, paddingVertical: space.sm },
});
