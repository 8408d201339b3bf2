/** Combines sign-in providers, keyed by the name that `POST /auth/platform` expects. */
export function createPlatformSignIn(providers) {
  function Button({ provider, ...buttonProps }) {
    const ProviderButton = providers[provider].Button;
    return <ProviderButton {...buttonProps} />;
  }

  return {
    async getProviders() {
      const names = Object.keys(providers);
      const availability = await Promise.all(names.map((name) => providers[name].isAvailable()));
      return names.filter((_name, index) => availability[index]);
    },

    /** Resolves to `{ provider, idToken, nonce?, authorizationCode? }`, or null when cancelled. */
    async signIn(provider, { nonce }) {
      const credential = await providers[provider].signIn({ nonce });
      return credential && { provider, ...credential };
    },

    Button,
  };
}
