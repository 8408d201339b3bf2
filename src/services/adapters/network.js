import NetInfo from '@react-native-community/netinfo';

// The default probe contacts a Google host. The API's own replies show whether it is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `onChange(isOnline)` with the current state and on each change. Unknown is online. */
  subscribe: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
