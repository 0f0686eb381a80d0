// The script of the page that phones host in a WebView.
import { mountScene } from './index';
import { PING } from './protocol';

declare const ReactNativeWebView: { postMessage(message: string): void };

const scene = mountScene(document.body, event =>
  ReactNativeWebView.postMessage(JSON.stringify(event)),
);
// Messages arrive on the window on iOS, and on the document on Android, where they do not bubble.
for (const target of [window, document])
  target.addEventListener('message', event => {
    const { data } = event as MessageEvent<string>;
    if (data === PING) ReactNativeWebView.postMessage(PING);
    else scene.send(JSON.parse(data));
  });
