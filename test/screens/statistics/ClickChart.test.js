import { act, fireEvent, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LineChart } from 'react-native-gifted-charts';

import { buildStatistics, buildTimeSeries } from './factories';
import { renderLinkDetail } from './renderLinkDetail';

const HIDDEN = { includeHiddenElements: true };
const WEEK = { clickCount: 20, timeSeries: buildTimeSeries([1, 0, 12, 0, 0, 2, 5]) };

async function renderChart(statistics = WEEK) {
  await renderLinkDetail({ statistics });
  const chart = await screen.findByRole('slider');
  // Asynchronous, because GestureDetector takes its new callbacks in a microtask.
  await act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 616 } } }));
  return chart;
}

test('the chart has a text summary', async () => {
  expect(await renderChart()).toHaveAccessibleName(
    'Graph of clicks over time. 20 clicks in this period. Peak: Wed, Jan 6, 12 clicks.',
  );
});

test('the date axis runs from the first day to today', async () => {
  await renderChart();

  const labels = screen.getAllByText(/^(Jan \d+|Today)$/, HIDDEN);

  expect(labels.map((label) => label.props.children)).toEqual(['Jan 4', 'Jan 6', 'Jan 8', 'Today']);
});

test.each([
  ['tap', 'chartTap'],
  ['drag', 'chartPan'],
])('a %s shows the nearest day in a tooltip', async (_, gestureId) => {
  await renderChart();

  act(() => fireGestureHandler(getByGestureTestId(gestureId), [{ x: 210 }]));

  expect(screen.getByText('Wed, Jan 6')).toBeOnTheScreen();
});

test('a touch that becomes a scroll shows no tooltip', async () => {
  await renderChart();
  const events = [
    { state: State.BEGAN, x: 210 },
    { state: State.FAILED, x: 210 },
  ];

  act(() => fireGestureHandler(getByGestureTestId('chartTap'), events));

  expect(screen.queryByText('Wed, Jan 6')).not.toBeOnTheScreen();
});

test('the decrement action selects the previous day', async () => {
  const chart = await renderChart();

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Sat, Jan 9, 2 clicks' });
});

test('another range resets the selected point', async () => {
  const { api, user } = await renderLinkDetail({ statistics: WEEK });
  const decrement = { nativeEvent: { actionName: 'decrement' } };
  fireEvent(await screen.findByRole('slider'), 'accessibilityAction', decrement);
  const timeSeries = buildTimeSeries([9, 1, 0, 12, 0, 0, 2, 5]);
  api.stub('GET /links/:id/stats', buildStatistics({ clickCount: 29, timeSeries }));

  await user.press(screen.getByRole('tab', { name: 'All time' }));

  const chart = await screen.findByRole('slider', { name: /29 clicks/ });
  expect(chart).toHaveAccessibilityValue({ text: 'Today, 5 clicks' });
});

test.each([
  ['week', 'Week of Jan 10, 5 clicks'],
  ['month', 'Jan 2027, 5 clicks'],
])('a point of the interval %s is labeled "%s"', async (interval, expected) => {
  expect(await renderChart({ ...WEEK, interval })).toHaveAccessibilityValue({ text: expected });
});

test('the line is reversed where the chart library mirrors it', async () => {
  const rtlSetting = jest.replaceProperty(I18nManager, 'isRTL', true);

  await renderChart();

  const { data } = screen.UNSAFE_getByType(LineChart).props;
  rtlSetting.restore();
  expect(data.map((point) => point.value)).toEqual([5, 2, 0, 0, 12, 0, 1]);
});
