import { LIMITS } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Field, Header, IconButton, Row, Screen, Stack, Text } from '@/components';
import { readClipboard } from '@/services/clipboard';
import { useOnline } from '@/services/connection';
import { type FailureKind, failureOf } from '@/services/failure';
import { radius, space, themedStyles } from '@/theme';
import { ConnectionNotice, FailureNotice } from '../shared/FailureNotice';
import { ShopDrawing } from './ShopDrawing';

const NEEDS_SCREENSHOT: FailureKind[] = [
  'shop_unreachable',
  'shop_blocked',
  'shop_too_slow',
  'page_too_large',
  'not_a_product',
];

interface Props {
  text: string;
  error: Error | null;
  onChangeText: (text: string) => void;
  onStart: (source: { from: 'link' | 'screenshot'; text: string }) => void;
}

export function LinkEntry({ text, error, onChangeText, onStart }: Props) {
  const { t } = useTranslation('shop');
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useOnline();
  const needsScreenshot = error !== null && NEEDS_SCREENSHOT.includes(failureOf(error).kind);

  const submit = () => onStart({ from: 'link', text });
  const paste = async () => {
    const pasted =
      (await readClipboard()).slice(0, LIMITS.pastedCharacters).replace(/\s+/g, ' ') || text;
    onChangeText(pasted);
    onStart({ from: 'link', text: pasted });
  };

  const actions = (
    <>
      <Button
        kind={needsScreenshot ? 'outline' : 'filled'}
        icon={ClipboardPaste}
        label={t('link.paste')}
        testID="shop-paste"
        disabled={!online}
        onPress={() => void paste()}
      />
      <Button
        kind={needsScreenshot ? 'filled' : 'outline'}
        icon={Images}
        label={t('link.screenshot')}
        testID="shop-screenshot"
        disabled={!online}
        onPress={() => onStart({ from: 'screenshot', text })}
      />
    </>
  );

  return (
    <Screen
      testID="shop-screen"
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
      footer={actions}
    >
      <Stack gap="sm">
        <Field
          label={t('link.label')}
          placeholder={t('link.placeholder')}
          testID="shop-link"
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          maxLength={LIMITS.pastedCharacters}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={submit}
          trailing={
            <View style={styles.submit}>
              <IconButton
                kind={text ? 'filled' : 'flat'}
                icon={ArrowRight}
                label={t('link.submit')}
                testID="shop-submit"
                disabled={!online || !text}
                onPress={submit}
              />
            </View>
          }
        />
        <ConnectionNotice message={t('offline')} />
        {online && <FailureNotice error={error} testID="shop-error" />}
      </Stack>
      <ShopDrawing />
      <Stack gap="md">
        {(['copy', 'paste', 'see'] as const).map((step, index) => (
          <Row key={step} gap="md">
            <Stack justify="center" style={styles.number}>
              <Text preset="tag" centred>
                {index + 1}
              </Text>
            </Stack>
            <Text preset="small" style={styles.step}>
              {t(`help.${step}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Screen>
  );
}

const useStyles = themedStyles(colours => ({
  submit: { paddingRight: space.xs },
  number: {
    minWidth: space.xl,
    minHeight: space.xl,
    borderRadius: radius.round,
    backgroundColor: colours.track,
  },
  step: { flex: 1 },
}));
