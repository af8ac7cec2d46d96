import type {PermissionName, PermissionService, PermissionStatus} from '@/shared/services/permissions';
import type {Unsubscribe} from '@/shared/services/subscription';

import {createEmitter} from './emitter';

type SettingsPage = 'app' | 'location';

interface FakePermissions extends PermissionService {
  getStatus(name: PermissionName): PermissionStatus;
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the outcome of the system prompt, which appears only in status `denied`. By default it is denied again. */
  setPromptResult(name: PermissionName, status: PermissionStatus): void;
  getRequestedNames(): PermissionName[];
  getOpenedSettingsPages(): SettingsPage[];
  onSettingsOpened(listener: (page: SettingsPage) => void): Unsubscribe;
}

export function createFakePermissions(): FakePermissions {
  const statuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    camera: 'granted',
    notifications: 'granted',
  };
  const promptResults = new Map<PermissionName, PermissionStatus>();
  const requestedNames: PermissionName[] = [];
  const openedSettingsPages: SettingsPage[] = [];
  const settingsEvents = createEmitter<SettingsPage>();

  async function openSettings(page: SettingsPage): Promise<void> {
    openedSettingsPages.push(page);
    settingsEvents.emitValue(page);
  }

  return {
    checkPermission: async name => statuses[name],
    async requestPermission(name) {
      requestedNames.push(name);
      if (statuses[name] === 'denied') {
        statuses[name] = promptResults.get(name) ?? 'denied';
      }
      return statuses[name];
    },
    openAppSettings: () => openSettings('app'),
    openLocationSettings: () => openSettings('location'),
    getStatus: name => statuses[name],
    setStatus(name, status) {
      statuses[name] = status;
    },
    setPromptResult(name, status) {
      promptResults.set(name, status);
    },
    getRequestedNames: () => [...requestedNames],
    getOpenedSettingsPages: () => [...openedSettingsPages],
    onSettingsOpened: settingsEvents.addListener,
  };
}
