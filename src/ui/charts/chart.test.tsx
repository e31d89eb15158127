import { fireEvent, render, screen } from '@testing-library/react-native';
import { RadarChart } from './radar-chart';
import { Sparkline } from './sparkline';

// zrender requests an animation frame for each chart, which would run after the last test.
jest.useFakeTimers();

const AXES = { timeOnIce: 80, speed: 60, distance: 70, heartRate: null, pace: 90 };

/** Returns the props that each native view of `viewName` receives from `chart`. */
function listNativeProps(chart, viewName) {
  render(chart);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  return screen.root.findAll(({ type }) => type === viewName).map(({ props }) => props);
}

test('passes no SVG pointer-events value to a native path', () => {
  const chart = <RadarChart series={[{ axes: AXES, color: 'effort' }]} description="Effort" />;

  const paths = listNativeProps(chart, 'RNSVGPath');

  expect(new Set(paths.map(({ pointerEvents }) => pointerEvents))).toEqual(new Set([undefined]));
});

test('fades the native gradient of a sparkline from 32% opacity to 0', () => {
  const chart = <Sparkline values={[1, 3, 2]} color="primary" description="Shifts" />;

  const [{ gradient }] = listNativeProps(chart, 'RNSVGLinearGradient');

  // `gradient` alternates offsets and ARGB colours.
  const [, topColor, , bottomColor] = gradient;
  expect([topColor >>> 24, bottomColor >>> 24]).toEqual([Math.round(0.32 * 255), 0]);
});
