import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {DOUBLE_TAP_INTERVAL_MS} from '../src/components/useIsPastDoubleTap';

type Role = Parameters<typeof screen.getByRole>[0];

const FRAME_DURATION_MS = 16;
const SETTLE_FRAME_COUNT = 6;

/** Moves the fake clock, and lets the app react. */
export const advanceTime = async (durationMs: number) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};

/** Lets queries, listeners and the renders that follow them finish. Takes about 0.1 s of the fake clock. */
export const settleApp = async () => {
  for (let frameIndex = 0; frameIndex < SETTLE_FRAME_COUNT; frameIndex += 1) {
    await advanceTime(FRAME_DURATION_MS);
  }
};

export const pressElement = async (role: Role, name: string | RegExp) => {
  if (screen.queryByTestId('dialog-actions')) {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
  fireEvent.press(await screen.findByRole(role, {name}));
  await settleApp();
};

export const pressButton = (name: string | RegExp) => pressElement('button', name);

/** Two presses with no render between them. */
export const doublePressButton = async (name: string | RegExp) => {
  const button = screen.getByRole('button', {name});
  fireEvent.press(button);
  fireEvent.press(button);
  await settleApp();
};

export const openTab = (name: string) => pressElement('tab', name);

/** Replaces the text of the field labeled `label`. */
export const enterText = async (label: string | RegExp, text: string) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleApp();
};

/** Opens the first tile or card of the recipe on the current screen. */
export const openRecipe = async (recipeName: string) => {
  const [tile] = await screen.findAllByRole('button', {name: new RegExp(`^${recipeName},`)});
  fireEvent.press(tile as NonNullable<typeof tile>);
  await settleApp();
};

export const setAppState = async (appState: AppStateStatus) => {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const activeListeners = calls.filter(
    ([eventName], callIndex) => eventName === 'change' && results[callIndex]?.value.remove.mock.calls.length === 0,
  );
  act(() => activeListeners.forEach(([, listener]) => listener(appState)));
  await settleApp();
};
