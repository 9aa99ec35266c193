import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export interface Connectivity {
  readIsOnline(): Promise<boolean>;
  /** Returns the function that removes `listener`. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

/** expo-network asks the system and sends no request. An unknown state counts as online. */
export const connectivity: Connectivity = {
  readIsOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  addListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
