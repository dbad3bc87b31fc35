import Lock from 'lucide-react-native/icons/lock';
import Sun from 'lucide-react-native/icons/sun';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import {
  ask,
  Button,
  Footnote,
  Intro,
  Notice,
  Panel,
  Row,
  Rule,
  Sheet,
  Stack,
  StateView,
  Steps,
  Text,
  Tip,
} from '@/components';
import { sample } from './sample';

const QUESTION = { title: 'A question?', body: 'It says what will happen.', confirmLabel: 'Go on' };

export function Messages() {
  const [open, setOpen] = useState(false);
  const opener = { kind: 'outline', compact: true, fill: true } as const;
  return (
    <>
      <Intro title="An intro" body="One sentence says what the screen is for." />
      <Row gap="sm">
        <Button {...opener} {...sample('Toast')} />
        <Button {...opener} {...sample('Dialog')} onPress={() => void ask(QUESTION)} />
        <Button {...opener} {...sample('Sheet')} onPress={() => setOpen(true)} />
      </Row>
      <Stack gap="sm">
        <Notice title="A notice" message="Something worth knowing." testID="sample-notice" />
        <Notice
          tone="problem"
          message="The cause, then what to do."
          action={sample('Try again')}
          testID="sample-problem"
        />
        <Panel>
          <Tip icon={Sun} title="A tip" body="Face a window or a lamp." />
          <Rule />
          <Steps steps={['Done', 'Under way', 'To come']} current={1} testID="sample-steps" />
        </Panel>
        <Footnote icon={Lock} text="A footnote." />
      </Stack>
      <StateView
        icon={WifiOff}
        title="A state"
        body="Empty, failed or offline."
        testID="sample-state"
      />
      <Sheet title="A sheet" testID="sample-sheet" open={open} onClose={() => setOpen(false)}>
        <Text colour="muted">It is as high as its content.</Text>
      </Sheet>
    </>
  );
}
