import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl, runInApp } from './renderApp';

/** The graphs are laid out so that their plots are this wide. */
export const PLOT_WIDTH = 300;
const GRAPH_CARD_WIDTH = 374;

/** Jest has no layout engine, so views that measure themselves are given a size. */
async function layOutView(testId: string, width: number, height: number) {
  const view = screen.queryByTestId(testId);
  if (view) await runInApp(() => fireEvent(view, 'layout', { nativeEvent: { layout: { width, height } } }));
}

/** Opens Trip detail from the log, with its map and graphs laid out. */
export async function openTrip(title: string) {
  await pressControl('Trips', 'tab');
  await pressControl(new RegExp(`^${title},`));
  await layOutView('route-grid', GRAPH_CARD_WIDTH, 200);
  await layOutView('trip-graphs', GRAPH_CARD_WIDTH, 600);
}

/** Drags the cursor to `fraction` of the plot's width. */
export async function scrubTo(fraction: number) {
  const x = fraction * PLOT_WIDTH;
  await runInApp(() =>
    fireGestureHandler(getByGestureTestId('scrub'), [
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}

/** Swipes a row of the log to the left. */
export async function swipeTrip(tripId: string, distance = 200) {
  const translationX = -distance;
  await runInApp(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${tripId}`), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

export function getGraphLabels(): string[] {
  return screen.getAllByRole('slider').map((graph) => graph.props['aria-label']);
}
