import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { radius, themedStyles } from '@/theme';

interface Props {
  label: string;
  viewBox: string;
  children: ReactNode;
}

/** A line drawing on paper, which fills the room it is given. */
export function Drawing({ label, viewBox, children }: Props) {
  return (
    <View accessible role="img" aria-label={label} style={useStyles().paper}>
      <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
        {children}
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  paper: { flex: 1, minHeight: 160, borderRadius: radius.lg, backgroundColor: colours.track },
}));
