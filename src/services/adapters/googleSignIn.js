import {
  GoogleSignin,
  GoogleSigninButton,
  isSuccessResponse,
} from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';

function Button({ disabled, onPress }) {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      style={styles.button}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

export function createGoogleSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });
  return {
    isAvailable: () =>
      GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false),

    /** The library cannot set a nonce. */
    async signIn() {
      const response = await GoogleSignin.signIn();
      if (!isSuccessResponse(response)) {
        return null;
      }
      // Only the ID token is needed. A kept Google session would skip the account chooser next time.
      await GoogleSignin.signOut();
      return { idToken: response.data.idToken };
    },

    Button,
  };
}

const styles = StyleSheet.create({ button: { height: 52, width: '100%' } });
