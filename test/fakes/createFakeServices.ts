import type {Services} from '../../src/redux/services';
import {openTestConnection} from '../openTestDatabase';
import {FakeFileStore} from './FakeFileStore';
import {FakeLinkOpener} from './FakeLinkOpener';
import {FakeNotificationScheduler} from './FakeNotificationScheduler';
import {FakePhotoPicker} from './FakePhotoPicker';
import {FakeRecipeSource} from './FakeRecipeSource';
import {FakeScreenWakeLock} from './FakeScreenWakeLock';
import {FakeSharingService} from './FakeSharingService';
import {FakeSpeechEngine} from './FakeSpeechEngine';

export interface FakeServices extends Services {
  files: FakeFileStore;
  notifications: FakeNotificationScheduler;
  speech: FakeSpeechEngine;
  photos: FakePhotoPicker;
  sharing: FakeSharingService;
  screenWakeLock: FakeScreenWakeLock;
  links: FakeLinkOpener;
  recipeSource: FakeRecipeSource;
}

/** A fresh install in airplane mode: each `openSqlConnection` call opens an empty in-memory database. */
export const createFakeServices = (overrides: Partial<FakeServices> = {}): FakeServices => {
  const files = overrides.files ?? new FakeFileStore();
  return {
    openSqlConnection: () => Promise.resolve(openTestConnection()),
    files,
    notifications: new FakeNotificationScheduler(),
    speech: new FakeSpeechEngine(),
    photos: new FakePhotoPicker(files),
    sharing: new FakeSharingService(files),
    screenWakeLock: new FakeScreenWakeLock(),
    links: new FakeLinkOpener(),
    catalogUrl: 'https://catalog.invalid',
    recipeSource: new FakeRecipeSource(),
    ...overrides,
  };
};
