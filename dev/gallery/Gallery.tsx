import MessageSquare from 'lucide-react-native/icons/message-square';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Shirt from 'lucide-react-native/icons/shirt';
import Sun from 'lucide-react-native/icons/sun';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import { useState } from 'react';
import { Header, IconButton, Mark, Screen, Shell, TabBar } from '@/components';
import { Controls } from './Controls';
import { Messages } from './Messages';
import { Pictures } from './Pictures';
import { Tokens } from './Tokens';

const PAGES = [
  { label: 'Tokens', icon: Palette, content: <Tokens /> },
  { label: 'Controls', icon: ToggleLeft, content: <Controls /> },
  { label: 'Messages', icon: MessageSquare, content: <Messages /> },
  { label: 'Pictures', icon: Shirt, content: <Pictures /> },
];

export function Gallery() {
  const [dark, setDark] = useState(false);
  const [index, setIndex] = useState(0);
  const tabs = PAGES.map(({ label, icon }, position) => ({
    label,
    icon,
    testID: `gallery-${label.toLowerCase()}`,
    onPress: () => setIndex(position),
  }));
  const scheme = (
    <IconButton
      icon={dark ? Sun : Moon}
      label="Switch scheme"
      testID="gallery-scheme"
      onPress={() => setDark(!dark)}
    />
  );

  return (
    <Shell preference={dark ? 'dark' : 'light'}>
      <Screen
        testID="gallery"
        inTab
        header={<Header title="Design system" leading={<Mark size={40} />} trailing={scheme} />}
      >
        {PAGES[index]?.content}
      </Screen>
      <TabBar label="Pages" tabs={tabs} index={index} />
    </Shell>
  );
}
