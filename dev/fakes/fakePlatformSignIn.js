import { Pressable, StyleSheet, Text } from 'react-native';

const BUTTONS = {
  apple: { label: 'Continue with Apple', backgroundColor: '#000000', color: '#FFFFFF' },
  google: { label: 'Continue with Google', backgroundColor: '#FFFFFF', color: '#1F1F1F' },
};

function Button({ provider, disabled, onPress }) {
  const { label, backgroundColor, color } = BUTTONS[provider];
  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Pressable>
  );
}

/** The dev server accepts the ID token `fake:<subject>:<e-mail address>`. */
export function createFakePlatformSignIn({
  signInProviders = ['apple', 'google'],
  signInSubject = 'dev-member',
} = {}) {
  const platformSignIn = {
    /** @type {'success' | 'cancelled' | 'failed'} */
    outcome: 'success',
    email: null,
    getProviders: async () => signInProviders,
    async signIn(provider, { nonce } = {}) {
      if (platformSignIn.outcome === 'failed') {
        throw new Error(`The fake ${provider} sign-in failed`);
      }
      if (platformSignIn.outcome === 'cancelled') {
        return null;
      }
      const email = platformSignIn.email ?? `${signInSubject}@${provider}.example`;
      const idToken = `fake:${signInSubject}:${email}`;
      return provider === 'apple'
        ? { provider, idToken, nonce, authorizationCode: 'fake-code' }
        : { provider, idToken };
    },
    Button,
  };
  return platformSignIn;
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: '#DCE2D9',
    borderRadius: 14,
    borderWidth: StyleSheet.hairlineWidth,
    justifyContent: 'center',
    minHeight: 52,
  },
  label: { fontSize: 16, fontWeight: '600' },
});
