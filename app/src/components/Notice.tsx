import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Button } from './Button';
import { useIsLargeText } from './FontScaleLimit';
import { type Glyph, Icon } from './Icon';
import { Row, Stack } from './Stack';
import type { ControlProps } from './Tappable';
import { Text } from './Text';

export type NoticeAction = Pick<ControlProps, 'label' | 'onPress'>;

interface Props {
  tone?: 'info' | 'problem';
  icon?: Glyph;
  title?: string;
  message: string;
  testID: string;
  action?: NoticeAction;
}

export function Notice({ tone = 'info', icon, title, message, testID, action }: Props) {
  const styles = useStyles();
  const problem = tone === 'problem';
  const colour = problem ? 'warning' : 'muted';
  const isLargeText = useIsLargeText();

  useEffect(() => {
    // iOS has no live regions, so VoiceOver would not report an error that appears.
    if (problem && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [problem, message]);

  const actionButton = action && (
    <Stack style={isLargeText ? styles.actionBelow : styles.actionBeside}>
      <Button
        kind={isLargeText ? 'outline' : 'quiet'}
        compact
        testID={`${testID}-action`}
        {...action}
      />
    </Stack>
  );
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
        {isLargeText && actionButton}
      </Stack>
      {!isLargeText && actionButton}
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  notice: { padding: space.md, borderRadius: radius.md },
  actionBelow: { marginTop: space.sm },
  actionBeside: { alignSelf: 'center', maxWidth: '40%', margin: -space.md, marginRight: -space.sm },
  info: { backgroundColor: colours.panel },
  problem: { backgroundColor: colours.warningGround },
}));
