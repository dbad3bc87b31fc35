import { useImperativeHandle } from 'react';
import page from '../../../build/checker/photo-checker.html?url';
import { useFrameMessages } from '../useFrameMessages.web';
import type * as native from './CheckerPage';

// A browser says nothing when a frame crashes, so here a crash is noticed as a hang.
export const CheckerPage: typeof native.CheckerPage = ({ ref, onMessage }) => {
  const frame = useFrameMessages(onMessage);

  // A sandboxed frame has no origin to address.
  useImperativeHandle(ref, () => ({
    send: photo => frame.current?.contentWindow?.postMessage(photo, '*'),
  }));

  return <iframe ref={frame} src={page} sandbox="allow-scripts" name="photo-checker" hidden />;
};
