import {activityStore} from './activityStore';
import {settingsStore} from './settingsStore';
import type {SimulatedDevice} from './types';

export const simulatedDevice: SimulatedDevice = {
  getSettings: settingsStore.getState,
  updateSettings(changes) {
    settingsStore.setState(changes);
  },
  onSettingsChange: settingsStore.subscribe,
  getActivity: activityStore.getState,
  onActivityChange: activityStore.subscribe,
};
