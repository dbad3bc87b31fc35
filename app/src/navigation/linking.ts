import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from './routes';

/** Gives each main screen an address in the browser preview. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      CreateAccount: 'create-account',
      SignIn: 'sign-in',
      FirstPhoto: 'welcome/photo',
      FirstMeasurements: 'welcome/measurements',
      Tabs: {
        screens: {
          Wardrobe: '',
          Looks: 'looks',
        },
      },
      Garment: 'garments/:id',
      GarmentEdit: 'garments/:id/edit',
      Cutout: 'garments/:id/cut-out',
      TryOn: { path: 'try-on/:garmentIds', parse: { garmentIds: ids => ids.split(',') } },
      Result: 'looks/:id',
      Profile: 'profile',
      ReferencePhoto: 'profile/photo',
      Measurements: 'profile/measurements',
      Privacy: 'profile/privacy',
    },
  },
};
