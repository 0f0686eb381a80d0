import { PING } from '@palace/scene/protocol';
import { Component } from 'react';

/** The far side of the bridge: what the app has posted, and each WebView that it has mounted. */
export const bridge = { commands: [], views: [], current: null };

export class WebView extends Component {
  /** The system has ended its page, and says nothing. */
  isDead = false;

  componentDidMount() {
    bridge.views.push(this);
    bridge.current = this;
    setTimeout(() => bridge.current === this && this.emit({ type: 'ready' }));
  }

  componentWillUnmount() {
    if (bridge.current === this) bridge.current = null;
  }

  postMessage(json) {
    if (json !== PING) bridge.commands.push(JSON.parse(json));
    else if (!this.isDead) this.props.onMessage({ nativeEvent: { data: PING } });
  }

  emit(event) {
    this.props.onMessage({ nativeEvent: { data: JSON.stringify(event) } });
  }

  render() {
    return null;
  }
}
