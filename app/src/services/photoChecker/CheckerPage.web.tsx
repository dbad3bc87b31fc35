import { useEffect, useImperativeHandle, useRef } from 'react';
import page from '../../../build/checker/photo-checker.html?url';
import type * as native from './CheckerPage';

// A browser says nothing when a frame crashes, so here a crash is noticed as a hang.
export const CheckerPage: typeof native.CheckerPage = ({ ref, onMessage }) => {
  const frame = useRef<HTMLIFrameElement>(null);

  // A sandboxed frame has no origin to address.
  useImperativeHandle(ref, () => ({
    send: photo => frame.current?.contentWindow?.postMessage(photo, '*'),
  }));
  useEffect(() => {
    const listen = ({ source, data }: MessageEvent<string>) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);

  return <iframe ref={frame} src={page} sandbox="allow-scripts" name="photo-checker" hidden />;
};
