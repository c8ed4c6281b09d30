import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Simulation } from '../simulation/simulation';

import { PanelChoice } from './PanelChoice';

const FIXED_SPEEDS_KMH = [0, 30, 60, 100, 130, 220];
const TIME_SCALES = [0, 1, 5, 20, 60];

export function DriveControls({ simulation }: { simulation: Simulation }): ReactElement {
  const { store } = simulation;
  const { fixedSpeedKmh, routeName, signal, storage, timeScale } = useStore(store);
  return (
    <>
      <PanelChoice
        label="Speed, km/h"
        options={[
          ['Route', null],
          ...FIXED_SPEEDS_KMH.map((speedKmh): [string, number] => [String(speedKmh), speedKmh]),
        ]}
        value={fixedSpeedKmh}
        onValueChange={(value) => store.setState({ fixedSpeedKmh: value })}
      />
      <PanelChoice
        label="Route"
        options={[
          ['Commute', 'commute'],
          ['Town', 'town'],
          ['Cycling', 'cycling'],
          ['Sailing', 'sailing'],
        ]}
        value={routeName}
        onValueChange={simulation.selectRoute}
      />
      <PanelChoice
        label="Time scale"
        options={TIME_SCALES.map((scale) => [`${scale}×`, scale])}
        value={timeScale}
        onValueChange={(value) => store.setState({ timeScale: value })}
      />
      <PanelChoice
        label="Signal"
        options={[
          ['Good', 'good'],
          ['Weak', 'weak'],
          ['Lost', 'lost'],
        ]}
        value={signal}
        onValueChange={(value) => store.setState({ signal: value })}
      />
      <PanelChoice
        label="Storage"
        options={[
          ['Working', 'working'],
          ['Writes fail', 'writesFail'],
          ['Open fails', 'openFails'],
        ]}
        value={storage}
        onValueChange={(value) => store.setState({ storage: value })}
      />
    </>
  );
}
