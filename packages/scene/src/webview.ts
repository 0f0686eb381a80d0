// The script of the page that phones host in a WebView.
import { mountScene } from './index';

declare const ReactNativeWebView: { postMessage(message: string): void };

const scene = mountScene(document.body, event =>
  ReactNativeWebView.postMessage(JSON.stringify(event)),
);
// Messages arrive on the window on iOS, and on the document on Android, where they do not bubble.
for (const target of [window, document])
  target.addEventListener('message', event =>
    scene.send(JSON.parse((event as MessageEvent<string>).data)),
  );
