import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

interface Props {
  uri: string;
  label: string;
  onMessage: (message: unknown) => void;
  onFail: () => void;
}

export function VideoPage({ uri, label, onMessage, onFail }: Props): ReactNode {
  return (
    <WebView
      testID="video-page"
      aria-label={label}
      source={{ uri }}
      incognito
      startInLoadingState
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFail}
      onHttpError={onFail}
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
    />
  );
}
