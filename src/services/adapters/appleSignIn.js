import * as AppleAuthentication from 'expo-apple-authentication';
import { StyleSheet, useColorScheme, View } from 'react-native';

const { AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } =
  AppleAuthentication;

function Button({ disabled, onPress }) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  const buttonStyle = useColorScheme() === 'dark' ? WHITE : BLACK;
  return (
    <View style={disabled && styles.disabled}>
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={buttonStyle}
        cornerRadius={14}
        style={styles.button}
        onPress={() => onPress()}
      />
    </View>
  );
}

export const appleSignIn = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),

  async signIn({ nonce }) {
    try {
      const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        nonce,
      });
      return { idToken: identityToken, nonce, authorizationCode };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },

  Button,
};

const styles = StyleSheet.create({
  button: { height: 52, width: '100%' },
  disabled: { pointerEvents: 'none' },
});
