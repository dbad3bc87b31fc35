import { useFrameMessages } from '@/services/useFrameMessages.web';
import type * as native from './VideoPage';

// A browser does not say when a frame fails to load. Its own error page shows in the frame.
export const VideoPage: typeof native.VideoPage = ({ uri, label, onMessage }) => (
  <iframe
    ref={useFrameMessages(onMessage)}
    src={uri}
    title={label}
    sandbox="allow-scripts"
    allow="autoplay"
    data-testid="video-page"
    style={{ flex: 1, border: 0 }}
  />
);
