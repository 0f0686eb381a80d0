import { PING, type SceneEvent } from '@palace/scene/protocol';
import { useIsFocused } from '@react-navigation/native';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import page from '../../dist/scene/page.json';
import type { SceneViewProps } from './scene-view-props';

/** Gives the page a secure origin. Nothing is fetched from it. */
const BASE_URL = 'https://scene.invalid/';
const SOURCE = { html: page.html, baseUrl: BASE_URL };
const ANSWER_WITHIN_MS = 20_000;

export function SceneView({ ref, onEvent }: SceneViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  const silence = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isAppActive, setIsAppActive] = useState(true);
  // Under another screen, Android holds the page's messages back.
  const isInFront = useIsFocused() && isAppActive;
  useImperativeHandle(
    ref,
    () => ({ send: command => webView.current?.postMessage(JSON.stringify(command)) }),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsAppActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  // iOS may end a page that is out of sight without reporting it.
  const handleSilence = useEffectEvent(() => onEvent({ type: 'failed', reason: 'load' }));
  useEffect(() => {
    if (!isInFront) return;
    silence.current = setTimeout(() => handleSilence(), ANSWER_WITHIN_MS);
    webView.current?.postMessage(PING);
    return () => clearTimeout(silence.current);
  }, [isInFront]);

  function handleMessage({ nativeEvent: { data } }: WebViewMessageEvent): void {
    clearTimeout(silence.current);
    if (data !== PING) onEvent(JSON.parse(data) as SceneEvent);
  }

  function handleDeath(): void {
    // iOS also reports an ordinary teardown.
    if (webView.current) onEvent({ type: 'failed', reason: 'context-lost' });
  }

  return (
    <WebView
      ref={webView}
      source={SOURCE}
      style={styles.clear}
      // Any other address would be handed to the system's browser, so ours is the only filter.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      onMessage={handleMessage}
      onContentProcessDidTerminate={handleDeath}
      onRenderProcessGone={handleDeath}
      // It would show addresses to a third party.
      fraudulentWebsiteWarningEnabled={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
