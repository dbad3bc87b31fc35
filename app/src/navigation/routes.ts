import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Wardrobe: undefined;
  Looks: undefined;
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
  Cutout: { id: string };
  TryOn: { garmentIds: string[] };
  Result: { id: string };
  Zoom: { id: string; path: string };
  Profile: undefined;
  ReferencePhoto: undefined;
  Measurements: { fromNewPhoto: boolean } | undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** For code that runs outside any screen. */
export const navigator = createNavigationContainerRef<Routes>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How `useNavigation` learns the routes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
