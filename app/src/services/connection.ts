import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Failure } from './failure';

// NetInfo's reachability probe would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener(setOnline =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);
const isOnline = () => onlineManager.isOnline();

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}

export function requireOnline(): void {
  if (!isOnline()) throw new Failure('offline');
}
