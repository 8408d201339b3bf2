import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountScreen } from '../screens/account/AccountScreen';
import { ChangeEmailScreen } from '../screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { ChangeUsernameScreen } from '../screens/account/ChangeUsernameScreen';
import { ConfirmEmailScreen } from '../screens/account/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { SupportScreen } from '../screens/account/SupportScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { UsernameScreen } from '../screens/auth/UsernameScreen';
import { BusinessScreen } from '../screens/business/BusinessScreen';
import { CountryScreen } from '../screens/business/CountryScreen';
import { AddDomainScreen } from '../screens/domains/AddDomainScreen';
import { DomainsScreen } from '../screens/domains/DomainsScreen';
import { EditLinkScreen } from '../screens/links/EditLinkScreen';
import { BlockedUsersScreen } from '../screens/posts/BlockedUsersScreen';
import { GuestExploreScreen } from '../screens/posts/GuestExploreScreen';
import { PostScreen } from '../screens/posts/PostScreen';
import { ProfileScreen } from '../screens/posts/ProfileScreen';
import { ReportScreen } from '../screens/posts/ReportScreen';
import { QrScreen } from '../screens/qr/QrScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { LinkDetailScreen } from '../screens/statistics/LinkDetailScreen';
import { OverviewScreen } from '../screens/statistics/OverviewScreen';
import { ImportExportScreen } from '../screens/transfer/ImportExportScreen';
import { useSession } from '../services/providers/SessionProvider';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Not `presentation: 'modal'`: on iOS, a native modal would cover the bottom sheets.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' };

export function StackNavigator() {
  const { user } = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!user && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="GuestExplore" component={GuestExploreScreen} />
        </Stack.Group>
      )}
      {user && !user.username && <Stack.Screen name="Username" component={UsernameScreen} />}
      {user?.username && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Scan" component={ScanScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="LinkDetail" component={LinkDetailScreen} />
          <Stack.Screen name="EditLink" component={EditLinkScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="Overview" component={OverviewScreen} />
          <Stack.Screen name="Report" component={ReportScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="Domains" component={DomainsScreen} />
          <Stack.Screen name="AddDomain" component={AddDomainScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="Business" component={BusinessScreen} />
          <Stack.Screen name="Country" component={CountryScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="ImportExport" component={ImportExportScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="ChangeUsername" component={ChangeUsernameScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
          <Stack.Screen name="Support" component={SupportScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="Qr" component={QrScreen} options={MODAL_OPTIONS} />
    </Stack.Navigator>
  );
}
