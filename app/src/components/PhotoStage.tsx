import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';
import { Picture } from './Picture';

const BLUR = 40;

interface Props {
  uri: string | undefined;
  /** The photo to blur, where that should stay the same as `uri` changes. */
  backdrop?: string;
  label?: string;
  testID?: string;
  onLoad?: () => void;
  /** Laid over the photo. */
  children?: ReactNode;
}

/** Shows a whole photo of any shape in the room available, on a blur of itself. */
export function PhotoStage({ uri, backdrop = uri, label, testID, onLoad, children }: Props) {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.stage}>
      <View style={styles.blur}>
        <Picture uri={backdrop} contentFit="cover" blurRadius={BLUR} />
      </View>
      <Picture uri={uri} label={label} contentFit="contain" onLoad={onLoad} />
      {children}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  stage: { flex: 1, borderRadius: radius.lg, backgroundColor: colours.panel, overflow: 'hidden' },
  blur: { position: 'absolute', inset: -BLUR, opacity: 0.7 },
}));
