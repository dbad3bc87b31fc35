import type { HandleName, Handles } from '@hemline/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '@/components';
import type { Spot } from './useCorrections';

const STEP = 0.01;

const ARROWS = [
  { way: 'left', icon: ArrowLeft, x: -STEP, y: 0 },
  { way: 'up', icon: ArrowUp, x: 0, y: -STEP },
  { way: 'down', icon: ArrowDown, x: 0, y: STEP },
  { way: 'right', icon: ArrowRight, x: STEP, y: 0 },
] as const;

interface Props {
  handles: Handles;
  selected: HandleName | undefined;
  onMove: (name: HandleName, to: Spot) => void;
}

/** Moves the selected handle without a gesture, and more finely than a finger can. */
export function NudgeBar({ handles, selected, onMove }: Props) {
  const { t } = useTranslation('cutout');
  const spot = selected && handles[selected];
  const hint = t(Object.keys(handles).length > 0 ? 'hint' : 'hintWithoutHandles');

  return (
    <Row gap="xs" style={styles.bar}>
      <Text
        preset={spot ? 'label' : 'small'}
        colour={spot ? 'ink' : 'muted'}
        centred={!spot}
        style={styles.text}
      >
        {spot ? t(`handle.${selected}`) : hint}
      </Text>
      {spot &&
        ARROWS.map(({ way, icon, x, y }) => (
          <IconButton
            key={way}
            kind="flat"
            icon={icon}
            label={t(`nudge.${way}`)}
            testID={`cutout-nudge-${way}`}
            onPress={() => onMove(selected, { x: spot.x + x, y: spot.y + y })}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // One height for the hint and the arrows, or the picture would shift under the finger.
  bar: { minHeight: 60 },
  text: { flex: 1 },
});
