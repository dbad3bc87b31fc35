import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Spot } from './DragHandle';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

const STEP = 0.01;

const ARROWS = [
  { way: 'left', icon: ArrowLeft, x: -STEP, y: 0 },
  { way: 'up', icon: ArrowUp, x: 0, y: -STEP },
  { way: 'down', icon: ArrowDown, x: 0, y: STEP },
  { way: 'right', icon: ArrowRight, x: STEP, y: 0 },
] as const;

interface Props {
  testID: string;
  /** Shown until a handle is selected. */
  hint: string;
  /** Its place is in shares of the picture's width and height. */
  selected: { name: string; at: Spot; onMove: (to: Spot) => void } | undefined;
}

/** Moves the selected handle without a gesture, and more finely than a finger can. */
export function NudgeBar({ testID, hint, selected }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.bar}>
      <Text
        preset={selected ? 'label' : 'small'}
        colour={selected ? 'ink' : 'muted'}
        centred={!selected}
        style={styles.text}
      >
        {selected?.name ?? hint}
      </Text>
      {selected &&
        ARROWS.map(({ way, icon, x, y }) => (
          <IconButton
            key={way}
            kind="flat"
            icon={icon}
            label={t(`nudge.${way}`)}
            testID={`${testID}-${way}`}
            onPress={() => selected.onMove({ x: selected.at.x + x, y: selected.at.y + y })}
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
