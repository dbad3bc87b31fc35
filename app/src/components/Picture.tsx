import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

interface Props extends Pick<
  ImageProps,
  'allowDownscaling' | 'blurRadius' | 'contentFit' | 'onLoad' | 'recyclingKey' | 'testID'
> {
  uri: string | undefined;
  /** Left out where the control around the picture names it. */
  label?: string;
}

/** Fills its parent. Every picture is already a file on the phone, so none is copied to a cache. */
export function Picture({ uri, label = '', ...rest }: Props) {
  return (
    <Image
      source={uri === undefined ? null : { uri }}
      accessible={label !== ''}
      accessibilityLabel={label}
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...rest}
    />
  );
}
