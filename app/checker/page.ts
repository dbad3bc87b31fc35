// Runs inside the web view: the engine's photo checks, with the runtime and models built in.
import { CHECK_SIDE, checkPhoto, compilePoseNetworks } from '@hemline/engine/pose';
import { loadLiteRt } from '@litertjs/core';
import detector from 'embedded:detector';
import landmarks from 'embedded:landmarks';
import wasmBinary from 'embedded:runtime';
import type { PageMessage, PhotoMessage } from '../src/services/photoChecker/messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (text: string) => void };
  }
}

function say(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

const sayFailed = (error: unknown) => say({ type: 'failed', reason: String(error) });

async function startNetworks() {
  // LiteRT's loader is already in the page, so there is no script left for it to fetch.
  Object.assign(window, { Module: { wasmBinary, printErr: () => undefined } });
  Object.assign(window, { importScripts: () => undefined });
  await loadLiteRt('');
  return compilePoseNetworks({ detector, landmarks });
}

async function decode(photo: PhotoMessage): Promise<ImageData> {
  const image = Object.assign(new Image(), { src: photo });
  // `image.decode()` waits for a frame to be painted, which an unseen page may never do.
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror }));
  const scale = Math.min(1, CHECK_SIDE / Math.max(image.width, image.height));
  const [width, height] = [Math.round(image.width * scale), Math.round(image.height * scale)];
  const pen = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('The web view gave no canvas.');
  pen.imageSmoothingQuality = 'high';
  // The server, too, reads a transparent photo on white.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, 0, 0, width, height);
  return pen.getImageData(0, 0, width, height);
}

const networks = startNetworks();
networks.then(() => say({ type: 'ready' }), sayFailed);

async function answer(photo: PhotoMessage): Promise<void> {
  say({ type: 'verdict', verdict: await checkPhoto(await decode(photo), await networks) });
}

const listen = ({ data }: MessageEvent<PhotoMessage>) => void answer(data).catch(sayFailed);
// Capturing hears both Android, which sends to the document, and iOS, which sends to the window.
window.addEventListener('message', listen, true);
