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
          Outfits: 'outfits',
          Stylist: 'stylist',
          Planner: 'planner',
        },
      },
      ShopImport: 'shop',
      Garment: 'garments/:id',
      GarmentEdit: 'garments/:id/edit',
      Adding: 'adding',
      Scan: 'scan',
      Cutout: 'garments/:id/cut-out',
      TryOn: { path: 'try-on/:garmentIds', parse: { garmentIds: ids => ids.split(',') } },
      Result: 'looks/:id',
      Compare: 'looks/:left/beside/:right',
      Outfit: 'outfits/:id',
      OutfitBuilder: { path: 'outfit-builder', parse: { itemIds: ids => ids.split(',') } },
      City: 'planner/city',
      Dormant: 'planner/dormant',
      Profile: 'profile',
      ReferencePhoto: 'profile/photo',
      Measurements: 'profile/measurements',
      Privacy: 'profile/privacy',
      LinkAccount: 'profile/e-mail',
      Export: 'profile/export',
      Report: 'profile/report',
      Licences: 'profile/licences',
      DeleteAccount: 'profile/delete',
      Credits: 'credits',
      Video: 'credits/video',
      CreditHistory: 'credits/history',
      Batch: 'batch',
      Morning: 'batch/:night',
    },
  },
};
