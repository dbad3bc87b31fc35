import type { PhotoVerdict } from '@hemline/domain';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { encode } from '../pictures/encode';
import type { PreparedPicture } from '../pictures/prepare';
import { createBridge } from './bridge';
import { CheckerPage } from './CheckerPage';
import { toMessage } from './toMessage';

/** Small enough to cross to the page quickly, and no smaller than the checks look at. */
const FOR_THE_PAGE = { longSide: 1280, quality: 0.9 };

/**
 * Checks photos on the device. `host` is invisible, and starts the checker once it is rendered.
 * `check` rejects only where the checker has failed twice running.
 */
export function usePhotoChecker() {
  const [restarts, setRestarts] = useState(0);
  const [{ attach, receive, fail, check: ask }] = useState(() =>
    createBridge(() => setRestarts(count => count + 1)),
  );

  const check = useCallback(
    async ({ uri, format }: PreparedPicture): Promise<PhotoVerdict> => {
      const reduced = await encode(uri, { ...FOR_THE_PAGE, format });
      return ask(await toMessage(reduced.uri, format));
    },
    [ask],
  );
  const host = (
    <View style={styles.unseen} aria-hidden>
      <CheckerPage key={restarts} ref={attach} onMessage={receive} onCrash={fail} />
    </View>
  );
  return { host, check };
}

const styles = StyleSheet.create({
  // Phones suspend a web view that has no size.
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
