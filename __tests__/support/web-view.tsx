import { Component } from 'react';

/** The far side of the bridge: what the app has posted, and each WebView that it has mounted. */
export const bridge = { commands: [], views: [], current: null };

export class WebView extends Component {
  componentDidMount() {
    bridge.views.push(this);
    bridge.current = this;
    setTimeout(() => bridge.current === this && this.emit({ type: 'ready' }));
  }

  componentWillUnmount() {
    if (bridge.current === this) bridge.current = null;
  }

  postMessage(json) {
    bridge.commands.push(JSON.parse(json));
  }

  emit(event) {
    this.props.onMessage({ nativeEvent: { data: JSON.stringify(event) } });
  }

  render() {
    return null;
  }
}
