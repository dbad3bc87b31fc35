import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { radius, space, themedStyles } from '@/theme';
import { type Glyph, Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  tone?: 'info' | 'problem';
  icon?: Glyph;
  title?: string;
  message: string;
  testID: string;
}

export function Notice({ tone = 'info', icon, title, message, testID }: Props) {
  const styles = useStyles();
  const problem = tone === 'problem';
  const colour = problem ? 'warning' : 'muted';
  return (
    <Row
      role={problem ? 'alert' : 'status'}
      aria-live="polite"
      gap="md"
      align="flex-start"
      testID={testID}
      style={[styles.notice, styles[tone]]}
    >
      <Icon glyph={icon ?? (problem ? CircleAlert : Info)} size={20} colour={colour} />
      <Stack fill>
        {title !== undefined && (
          <Text preset="label" colour={problem ? 'warning' : 'ink'}>
            {title}
          </Text>
        )}
        <Text preset="small" colour={colour}>
          {message}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  notice: { padding: space.md, borderRadius: radius.md },
  info: { backgroundColor: colours.panel },
  problem: { backgroundColor: colours.warningGround },
}));
