import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {expoScreenWakeLock} from './expoScreenWakeLock';

jest.mock('expo-keep-awake', () => ({activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn()}));

it('releases the tag that it acquired', async () => {
  await expoScreenWakeLock.acquire();
  await expoScreenWakeLock.release();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith(expect.any(String));
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(jest.mocked(activateKeepAwakeAsync).mock.calls);
});
