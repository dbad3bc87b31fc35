import type { PhotoMessage } from './messages';
import type * as native from './toMessage';

export const toMessage: typeof native.toMessage = async uri => {
  const picture = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as PhotoMessage);
    reader.onerror = reject;
    reader.readAsDataURL(picture);
  });
};
