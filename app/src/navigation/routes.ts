import type { Day, Goods, Slot } from '@hemline/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Wardrobe: undefined;
  Outfits: { show: 'outfits' | 'looks' } | undefined;
  Stylist: undefined;
  Planner: { date?: Day } | undefined;
};

export type Routes = {
  Welcome: undefined;
  CreateAccount: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
  FirstPhoto: undefined;
  FirstMeasurements: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Garment: { id: string };
  GarmentEdit: { id: string; justAdded?: boolean };
  Adding: undefined;
  Scan: undefined;
  ShopImport: undefined;
  Cutout: { id: string };
  TryOn: { garmentIds: string[] };
  Result: { id: string };
  Zoom: { id: string; path: string };
  Compare: { left: string; right: string };
  Outfit: { id: string };
  /** Edits `id`, or starts a new outfit, which is planned for `date` once it is saved. */
  OutfitBuilder:
    { id?: string; name?: string; itemIds?: string[]; slot?: Slot; date?: Day } | undefined;
  City: undefined;
  Dormant: undefined;
  Profile: undefined;
  ReferencePhoto: undefined;
  Measurements: { fromNewPhoto: boolean } | undefined;
  Privacy: undefined;
  LinkAccount: undefined;
  Export: undefined;
  Report: undefined;
  Licences: undefined;
  Licence: { name: string; textIndex: number };
  DeleteAccount: undefined;
  /** `returning` goes back to whatever was interrupted, once something is bought or earned. */
  Credits: { show?: Goods['kind']; returning?: boolean } | undefined;
  Video: { returning?: boolean } | undefined;
  CreditHistory: undefined;
  Batch: undefined;
  Morning: { night: Day };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

/** For code that runs outside any screen. */
export const navigator = createNavigationContainerRef<Routes>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How `useNavigation` learns the routes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
