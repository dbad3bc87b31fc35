import { useEffect, useRef } from 'react';

/** A ref for the frame that stands in for a web view, whose messages alone are passed on. */
export function useFrameMessages(onMessage: (message: string) => void) {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const listen = ({ source, data }: MessageEvent<string>) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);
  return frame;
}
