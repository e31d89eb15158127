import { DARK_COLORS, FONTS } from '../tokens';
import { createRadarOption, RADAR_HEIGHT } from './radar-option';
import { renderChart } from './render-chart';

// zrender requests an animation frame for each chart, which would run after the last test.
jest.useFakeTimers();

const FULL_AXES = { timeOnIce: 100, speed: 100, distance: 100, heartRate: 100, pace: 100 };

function flattenNodes(node) {
  return [node, ...(node.children ?? []).flatMap(flattenNodes)];
}

function renderRadar(...series) {
  return flattenNodes(renderChart(createRadarOption(series, DARK_COLORS, 100), 300, RADAR_HEIGHT).node);
}

const listTexts = (nodes) => nodes.filter(({ tag }) => tag === 'text').map(({ text }) => text);
const listDots = (nodes) => nodes.filter(({ tag }) => tag === 'circle').map(({ attrs }) => attrs);
const listEdges = (nodes) => nodes.filter(({ tag }) => tag === 'polyline').map(({ attrs }) => attrs);

test('renderChart returns an SVG tree with the five axis labels', () => {
  const nodes = renderRadar({ axes: FULL_AXES, color: 'effort' });

  expect(nodes[0].tag).toBe('svg');
  expect(listTexts(nodes)).toEqual(['Ice time', 'Speed', 'Distance', 'Heart rate', 'Pace']);
});

test('sets every label in the font of the app', () => {
  const nodes = renderRadar({ axes: { ...FULL_AXES, pace: null }, color: 'effort' });

  const fontFamilies = nodes.filter(({ tag }) => tag === 'text').map(({ attrs }) => attrs['font-family']);
  expect(fontFamilies).toEqual(Array(6).fill(FONTS.regular));
});

test('draws a score of 50 halfway along its axis', () => {
  const nodes = renderRadar({ axes: { ...FULL_AXES, timeOnIce: 50 }, color: 'effort' });

  expect(listDots(nodes)[0]).toMatchObject({ cx: 150, cy: 128 - 50 });
});

test('draws a score of 0 at the centre', () => {
  const nodes = renderRadar({ axes: { ...FULL_AXES, heartRate: 0 }, color: 'effort' });

  expect(listDots(nodes)[3]).toMatchObject({ cx: 150, cy: 128 });
});

test('draws no dot and no edge for a null axis, and labels it', () => {
  const nodes = renderRadar({ axes: { ...FULL_AXES, heartRate: null }, color: 'effort' });

  expect(listDots(nodes)).toHaveLength(4);
  expect(listEdges(nodes)).toHaveLength(3);
  expect(listTexts(nodes)).toContain('no data');
});

test('dashes only the series with isDashed', () => {
  const nodes = renderRadar(
    { axes: FULL_AXES, color: 'primary' },
    { axes: FULL_AXES, color: 'effort', isDashed: true },
  );

  const dashedEdges = listEdges(nodes).filter((edge) => edge['stroke-dasharray']);
  expect(dashedEdges.map(({ stroke }) => stroke)).toEqual(Array(5).fill(DARK_COLORS.effort));
});

test('draws no area for a series that is not isFilled', () => {
  const nodes = renderRadar({ axes: FULL_AXES, color: 'effort', isFilled: false });

  expect(nodes.filter(({ tag }) => tag === 'polygon')).toEqual([]);
});
