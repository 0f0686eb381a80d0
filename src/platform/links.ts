import { Linking } from 'react-native';

/** Reports the link that opened the app, or null, and then each later one. */
export function watchLinks(onLink: (url: string | null) => void): () => void {
  void Linking.getInitialURL().then(onLink);
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}

export function showPath(_path: string): void {}

export const shownUrl = (): string | undefined => undefined;

/** The phone app that this page could hand a link to. This is that app already. */
export const phoneAppKind = (): 'android' | 'ios' | null => null;

export function openWithScheme(_scheme: string, _path: string): void {}
