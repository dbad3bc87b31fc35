import { useState } from 'react';
import { FindingProgress } from './FindingProgress';
import { LinkEntry } from './LinkEntry';
import { PageReview } from './PageReview';
import { ScreenshotReview } from './ScreenshotReview';
import { useFinding } from './useFinding';

export function ShopImportScreen() {
  const [text, setText] = useState('');
  const { start, pending, found, error, cancel } = useFinding();

  if (found)
    return 'screenshot' in found ? (
      <ScreenshotReview finding={found} />
    ) : (
      <PageReview product={found} />
    );
  if (pending) return <FindingProgress {...pending} onCancel={cancel} />;
  return <LinkEntry text={text} error={error} onChangeText={setText} onStart={start} />;
}
