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

let listener;

/** The native recorder. It samples only when told, and writes `heard` to its file when it is stopped. */
export const recorder = {
  heard: undefined,
  path: undefined,
  /** On iOS a call takes it away, and says nothing. */
  hasMicrophone: false,
  setSubscriptionDuration() {},
  addRecordBackListener: added => (listener = added),
  removeRecordBackListener: () => (listener = undefined),
  startRecorder: jest.fn(async path => Object.assign(recorder, { path, hasMicrophone: true })),
  async pauseRecorder() {
    if (!recorder.hasMicrophone) throw new Error('Recorder is not recording');
  },
  resumeRecorder: jest.fn(),
  stopRecorder: jest.fn(() => writeFile(recorder.path, recorder.heard)),
  reach: seconds => listener({ currentPosition: seconds * 1000, currentMetering: -12 }),
};
