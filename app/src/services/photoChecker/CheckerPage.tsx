import { useAssets } from 'expo-asset';
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import page from '../../../build/checker/photo-checker.html';
import type { PageHandle } from './bridge';

interface Props {
  ref: Ref<PageHandle>;
  onMessage: (text: string) => void;
  onCrash: (reason: string) => void;
}

export function CheckerPage({ ref, onMessage, onCrash }: Props): ReactNode {
  // The library's default for its extra props makes every prop `never`.
  const view = useRef<WebView<object>>(null);
  // Android packs the page as a resource, which this copies to a file that a web view can open.
  const [assets, error] = useAssets(page);
  const uri = assets?.[0]?.localUri;

  useImperativeHandle(ref, () => ({ send: photo => view.current?.postMessage(photo) }), []);
  useEffect(() => {
    if (error) onCrash(error.message);
  }, [error, onCrash]);

  if (!uri) return null;
  return (
    <WebView<object>
      ref={view}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={({ nativeEvent }) => onCrash(nativeEvent.description)}
      onContentProcessDidTerminate={() => onCrash('iOS ended its process')}
      onRenderProcessGone={() => onCrash('Android ended its process')}
    />
  );
}
