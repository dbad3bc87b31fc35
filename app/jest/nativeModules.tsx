import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { JPEG, phone, TRANSPARENT_PNG } from './phone';

function capture() {
  const { bytes, width, height } = phone.picture;
  return { uri: phone.writeTemporary(bytes), width, height };
}

export const imagePicker = {
  launchCamera: jest.fn(async () => ({ assets: [capture()] })),
  launchImageLibrary: jest.fn(async () => ({ assets: [capture()] })),
};

function CameraView({ ref, onCameraReady }) {
  const start = useEffectEvent(onCameraReady);
  useEffect(() => start(), []);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => capture() }));
  return null;
}

export const camera = {
  CameraView,
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: phone.cameraAllowed }) },
};

function manipulate() {
  let { width, height } = phone.picture;
  const saveAsync = async ({ format }) => ({
    uri: phone.writeTemporary(format === 'png' ? TRANSPARENT_PNG : JPEG),
    width,
    height,
  });
  return {
    resize(to) {
      const scale = to.width ? to.width / width : to.height / height;
      [width, height] = [width * scale, height * scale];
    },
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};

/** The library's own shows a sheet's content even while it is closed. */
function BottomSheetModal({ ref, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setOpen(true), dismiss: () => setOpen(false) }));
  return open ? children : null;
}

export const bottomSheet = {
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  useBottomSheetScrollableCreator: () => undefined,
};
