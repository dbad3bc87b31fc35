import type { Day, PlanEntry, Rate } from '@hemline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from '@/queries/session';
import type { FailureKind } from '@/services/failure';
import type { RawPicture } from '@/services/pictures/prepare';

/** Only a photo that passed its checks is recorded. Its file is found from its id. */
interface ReferencePhoto {
  id: string;
  capturedAt: number;
}

/** A photo on its way into the wardrobe, or a new garment that waits to be looked over. */
export interface Addition {
  /** The garment's id too. */
  id: string;
  status: 'waiting' | 'failed' | 'added';
  failure?: FailureKind;
  exceededRate?: Rate;
  /** The picker's file, from which an interrupted copy is resumed. */
  pickedFile?: RawPicture;
  /** Picked by itself, so it opens for editing and needs no review grid. */
  alone?: boolean;
  suggestedName?: string;
}

/** What this phone knows about an account and the server does not. */
interface DeviceRecord {
  /** The photo and measurements have been given, or put off. */
  onboarded: boolean;
  photo: ReferencePhoto | null;
  /** Photos since replaced, which Looks still show as their "before". */
  earlierPhotoIds: string[];
  /** Days planned or marked worn that the server has not confirmed. */
  unsentPlans?: PlanEntry[];
  additions?: Addition[];
  /** Until this day, the reminder of purchases awaiting a verdict stays away. */
  remindOfPurchasesOn?: Day;
  /** The garments chosen for a batch that has not been confirmed. */
  batchDraft?: string[];
  /** The latest night whose batch this phone has announced as ready. */
  announcedNight?: Day;
}

const BLANK: DeviceRecord = { onboarded: false, photo: null, earlierPhotoIds: [] };

export const useDeviceRecordsLoaded = create<boolean>(() => false);

const useRecords = create(
  persist<Partial<Record<string, DeviceRecord>>>(() => ({}), {
    name: 'hemline.device',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => useDeviceRecordsLoaded.setState(true),
  }),
);

export function useDeviceRecord(): DeviceRecord {
  const { account } = useSession();
  return useRecords(records => (account && records[account.profileId]) ?? BLANK);
}

export function changeDeviceRecord(
  profileId: string,
  change: (record: DeviceRecord) => Partial<DeviceRecord>,
): void {
  useRecords.setState(({ [profileId]: record = BLANK }) => ({
    [profileId]: { ...record, ...change(record) },
  }));
}

/** The profile id of every account that has a record on this device. */
export function listRecordedProfileIds(): string[] {
  const records = useRecords.getState();
  return Object.keys(records).filter(profileId => records[profileId] !== undefined);
}

export function eraseDeviceRecord(profileId: string): void {
  useRecords.setState({ [profileId]: undefined });
}
