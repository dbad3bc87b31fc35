import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { radius, size, space, themedStyles, type, useColours } from '@/theme';
import { useMaxFontScale } from './FontScaleLimit';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface Props {
  label: string;
  placeholder: string;
  testID: string;
  value: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

/** Opens in place of other controls, with the keyboard up. */
export function SearchField({ label, onClose, ...input }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  return (
    <Row style={styles.box}>
      <Icon glyph={Search} size={18} colour="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={useColours().muted}
        style={styles.input}
        {...input}
      />
      <IconButton
        icon={X}
        kind="bare"
        label={t('close')}
        testID={`${input.testID}-close`}
        onPress={onClose}
      />
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  box: {
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colours.track,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingLeft: space.sm,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
