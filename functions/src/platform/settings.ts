import { createAdapters } from '@adapters/server';
import values from '@settings/server';
import { initializeApp } from 'firebase-admin/app';
import { serverSettingsSchema } from './settingsSchema';

export const settings = serverSettingsSchema.parse(values);
export const adapters = createAdapters(settings);
export const firebaseApp = initializeApp(settings.firebase);
