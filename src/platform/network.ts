import NetInfo from '@react-native-community/netinfo';

// By default it would poll an address of Google's to tell whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Tells when the device loses or joins a network, which says nothing sure about the server. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  let wasConnected = true;
  return NetInfo.addEventListener(state => {
    const isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) onChange(isConnected);
    wasConnected = isConnected;
  });
}
