import type { SceneEvent } from '@palace/scene/protocol';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import page from '../../dist/scene/page.json';
import type { SceneViewProps } from './scene-view-props';

/** Gives the page a secure origin. Nothing is fetched from it. */
const BASE_URL = 'https://scene.invalid/';
const SOURCE = { html: page.html, baseUrl: BASE_URL };
const READY_WITHIN_MS = 20_000;

export function SceneView({ ref, onEvent }: SceneViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  const [hasSpoken, setHasSpoken] = useState(false);
  useImperativeHandle(
    ref,
    () => ({ send: command => webView.current?.postMessage(JSON.stringify(command)) }),
    [],
  );

  const handleSilence = useEffectEvent(() => onEvent({ type: 'failed', reason: 'load' }));
  useEffect(() => {
    if (hasSpoken) return;
    const timer = setTimeout(() => handleSilence(), READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [hasSpoken]);

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    setHasSpoken(true);
    onEvent(JSON.parse(nativeEvent.data) as SceneEvent);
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
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
