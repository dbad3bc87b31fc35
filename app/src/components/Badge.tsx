import { overPhoto, radius, space, themedStyles } from '@/theme';
import { FontScaleLimit } from './FontScaleLimit';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  text: string;
  /** `photo` is for a badge that lies over a picture. */
  on?: 'page' | 'photo';
  testID?: string;
}

export function Badge({ text, on = 'page', testID }: Props) {
  const styles = useStyles();
  return (
    <FontScaleLimit area="singleLine">
      <Row style={[styles.badge, styles[on]]}>
        <Text preset="tag" numberOfLines={1} testID={testID} style={on === 'photo' && styles.light}>
          {text}
        </Text>
      </Row>
    </FontScaleLimit>
  );
}

const useStyles = themedStyles(colours => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  page: { backgroundColor: colours.track },
  photo: { backgroundColor: overPhoto.veil },
  light: { color: overPhoto.ink },
}));
