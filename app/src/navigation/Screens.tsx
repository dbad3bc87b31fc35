import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '@/queries/session';
import { AddingScreen } from '@/screens/adding/AddingScreen';
import { BatchScreen } from '@/screens/batch/BatchScreen';
import { MorningScreen } from '@/screens/batch/MorningScreen';
import { CreditsScreen } from '@/screens/credits/CreditsScreen';
import { HistoryScreen } from '@/screens/credits/HistoryScreen';
import { VideoScreen } from '@/screens/credits/VideoScreen';
import { CutoutScreen } from '@/screens/cutout/CutoutScreen';
import { GarmentEditScreen } from '@/screens/garment/GarmentEditScreen';
import { GarmentScreen } from '@/screens/garment/GarmentScreen';
import { LicenceScreen } from '@/screens/licences/LicenceScreen';
import { LicencesScreen } from '@/screens/licences/LicencesScreen';
import { CompareScreen } from '@/screens/looks/CompareScreen';
import { MeasurementsScreen } from '@/screens/measurements/MeasurementsScreen';
import { CreateAccountScreen } from '@/screens/onboarding/CreateAccountScreen';
import { FirstMeasurementsScreen, FirstPhotoScreen } from '@/screens/onboarding/FirstSteps';
import { ResetPasswordScreen } from '@/screens/onboarding/ResetPasswordScreen';
import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { OutfitBuilderScreen } from '@/screens/outfits/OutfitBuilderScreen';
import { OutfitScreen } from '@/screens/outfits/OutfitScreen';
import { ReferencePhotoScreen } from '@/screens/photo/ReferencePhotoScreen';
import { CityScreen } from '@/screens/planner/CityScreen';
import { DormantScreen } from '@/screens/planner/DormantScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { ExportScreen } from '@/screens/profile/ExportScreen';
import { LinkAccountScreen } from '@/screens/profile/LinkAccountScreen';
import { PrivacyScreen } from '@/screens/profile/PrivacyScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ReportScreen } from '@/screens/profile/ReportScreen';
import { ResultScreen } from '@/screens/result/ResultScreen';
import { ZoomScreen } from '@/screens/result/ZoomScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { ShopImportScreen } from '@/screens/shop/ShopImportScreen';
import { TryOnScreen } from '@/screens/tryOn/TryOnScreen';
import { useDeviceRecord } from '@/stores/deviceRecord';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** A lapsed login has both groups: the cached wardrobe, and the way back in. */
export function Screens() {
  const { status, account } = useSession();
  const { onboarded } = useDeviceRecord();
  const onboarding = status === 'signedIn' && !onboarded;

  return (
    // Since iOS 26 a swipe anywhere goes back, which would steal drags from sliders and handles.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {onboarding && (
        <Stack.Group>
          <Stack.Screen name="FirstPhoto" component={FirstPhotoScreen} />
          <Stack.Screen name="FirstMeasurements" component={FirstMeasurementsScreen} />
        </Stack.Group>
      )}
      {account && !onboarding && (
        <Stack.Group navigationKey={account.profileId}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Garment" component={GarmentScreen} />
          <Stack.Screen name="GarmentEdit" component={GarmentEditScreen} />
          <Stack.Screen name="Adding" component={AddingScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="ShopImport" component={ShopImportScreen} />
          <Stack.Screen name="Cutout" component={CutoutScreen} />
          <Stack.Screen name="TryOn" component={TryOnScreen} />
          <Stack.Screen name="Result" component={ResultScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Zoom" component={ZoomScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Outfit" component={OutfitScreen} />
          <Stack.Screen name="OutfitBuilder" component={OutfitBuilderScreen} />
          <Stack.Screen name="City" component={CityScreen} />
          <Stack.Screen name="Dormant" component={DormantScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="ReferencePhoto" component={ReferencePhotoScreen} />
          <Stack.Screen name="Measurements" component={MeasurementsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="LinkAccount" component={LinkAccountScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
          <Stack.Screen name="Licence" component={LicenceScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="Video" component={VideoScreen} />
          <Stack.Screen name="CreditHistory" component={HistoryScreen} />
          <Stack.Screen name="Batch" component={BatchScreen} />
          <Stack.Screen name="Morning" component={MorningScreen} />
        </Stack.Group>
      )}
      {status !== 'signedIn' && (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
