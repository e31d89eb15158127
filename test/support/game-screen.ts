import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GUTTER_WIDTH } from '../../src/ui/charts/timeline-option';
import { buildGameMessage } from '../builders/game-builder';
import { advanceTime, renderApp } from './render-app';
import { createTestServices } from './test-services';

/** Stores `game-1`, built from `fields`, and opens `/game/game-1` followed by `subpath`. */
export async function openGame({ isPro = false, subpath = '', ...fields } = {}) {
  const services = await createTestServices({ isPro, games: [buildGameMessage(fields)] });
  await renderApp(services, `/game/game-1${subpath}`);
  return services;
}

/** Presses a button `pressCount` times before the screen renders again, as a quick double tap does. */
export async function pressButton(name, pressCount = 1) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    for (let index = 0; index < pressCount; index++) fireEvent.press(button);
  });
  await advanceTime();
}

export async function chooseMenuItem(name) {
  await pressButton('More options');
  await pressButton(name);
}

/** Lays out a TimelineChart with a plot of `plotWidth`, then sends one event of `gesture` for each of `xs`. */
async function fireTimelineGesture(testID, gesture, plotWidth, xs) {
  const layout = { width: plotWidth + GUTTER_WIDTH };
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout } });
  await advanceTime();
  const events = xs.map((x) => ({ x }));
  act(() => fireGestureHandler(getByGestureTestId(`${testID}-${gesture}`), events));
  await advanceTime();
}

export async function tapTimeline(testID, { plotWidth, x }) {
  await fireTimelineGesture(testID, 'tap', plotWidth, [x, x]);
}

export async function dragTimeline(testID, { plotWidth, fromX, toX }) {
  await fireTimelineGesture(testID, 'drag', plotWidth, [fromX, toX]);
}
