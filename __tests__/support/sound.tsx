import { writeFile } from 'node:fs/promises';

import { Component } from 'react';

/** The native players that are mounted now. */
export const players = [];

export class Video extends Component {
  seek = jest.fn();
  pause = jest.fn();

  componentDidMount() {
    players.push(this);
  }

  componentWillUnmount() {
    players.splice(players.indexOf(this), 1);
  }

  render() {
    return null;
  }
}

/** The native recorder. It writes `heard` to its file when it is stopped. */
export const recorder = {
  heard: undefined,
  path: undefined,
  listener: undefined,
  setSubscriptionDuration() {},
  addRecordBackListener: listener => (recorder.listener = listener),
  removeRecordBackListener: () => (recorder.listener = undefined),
  startRecorder: jest.fn(async path => (recorder.path = path)),
  stopRecorder: () => writeFile(recorder.path, recorder.heard),
};
