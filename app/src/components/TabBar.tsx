import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { margin, space, themedStyles } from '@/theme';
import { type Glyph, Icon } from './Icon';
import { SlidingTrack } from './SlidingTrack';
import { type ControlProps, Tappable } from './Tappable';
import { Text } from './Text';

const TAB_WIDTH = 112;

interface Props {
  label: string;
  tabs: (ControlProps & { icon: Glyph })[];
  index: number;
}

export function TabBar({ label, tabs, index }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, space.md) }]}>
      <View style={{ width: '100%', maxWidth: tabs.length * TAB_WIDTH }}>
        <SlidingTrack role="tablist" label={label} count={tabs.length} index={index}>
          {tabs.map(({ icon, ...tab }, position) => {
            const selected = position === index;
            const colour = selected ? 'ink' : 'muted';
            return (
              <Tappable
                key={tab.testID}
                {...tab}
                role="tab"
                aria-selected={selected}
                style={styles.tab}
              >
                <Icon glyph={icon} colour={colour} />
                <Text preset="tag" colour={colour} numberOfLines={1}>
                  {tab.label}
                </Text>
              </Tappable>
            );
          })}
        </SlidingTrack>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bar: {
    alignItems: 'center',
    paddingTop: space.sm,
    paddingHorizontal: margin.pictures,
    backgroundColor: colours.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10 },
}));
