import {INSETS, WINDOW} from '../Device';
import type {Instance} from '../engine/Instance';
import {EMITTER, constants, inert} from './inert';

const WIFI = {type: 'wifi', isConnected: true, details: {}};

export const createNetInfo = ({js}: Instance): object => ({
  ...EMITTER,
  ...inert('configure'),
  getCurrentState: js.promising(() => WIFI),
});

export const createClipboard = ({device}: Instance): object => ({
  ...EMITTER,
  setString: (text: string) => void (device.clipboard = text),
});

export const createSafeArea = ({js}: Instance): object =>
  constants(js, {
    initialWindowMetrics: {insets: INSETS, frame: {x: 0, y: 0, ...WINDOW}},
  });
