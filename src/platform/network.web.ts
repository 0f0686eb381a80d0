export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const handleChange = (): void => onChange(navigator.onLine);
  addEventListener('online', handleChange);
  addEventListener('offline', handleChange);
  return () => {
    removeEventListener('online', handleChange);
    removeEventListener('offline', handleChange);
  };
}
