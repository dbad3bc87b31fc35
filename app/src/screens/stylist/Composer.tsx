import { LIMITS, stylistRequestSchema } from '@hemline/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, IconButton } from '@/components';
import { space } from '@/theme';

export function Composer({
  disabled,
  onSend,
}: {
  disabled: boolean;
  onSend: (text: string) => void;
}) {
  const { t } = useTranslation('stylist');
  const [text, setText] = useState('');
  const request = stylistRequestSchema.safeParse(text).data;

  const send = () => {
    if (!request || disabled) return;
    onSend(request);
    setText('');
  };
  return (
    <Field
      labelHidden
      label={t('field')}
      placeholder={t('placeholder')}
      testID="stylist-field"
      returnKeyType="send"
      value={text}
      error={text.trim() && !request ? t('tooLong', LIMITS) : undefined}
      onChangeText={setText}
      onSubmitEditing={send}
      trailing={
        <View style={styles.send}>
          <IconButton
            kind="filled"
            icon={ArrowUp}
            label={t('send')}
            testID="stylist-send"
            disabled={disabled || !request}
            onPress={send}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ send: { paddingRight: space.xs } });
