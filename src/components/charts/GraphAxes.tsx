import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';

import { formatCompactNumber, getQuantityText, type FormatPosition } from './graphLabels';
import type { GraphLane, GraphModel } from './graphModel';

export const VALUE_AXIS_WIDTH = 40;
const LABEL_HEIGHT = 16;

function AxisLabel({ text, style }: { text: string; style: StyleProp<TextStyle> }): ReactElement {
  return (
    // The labels have fixed positions, and would overlap at a larger font scale.
    <AppText
      variant="label"
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={[styles.label, style]}
    >
      {text}
    </AppText>
  );
}

/** Each lane's top value, and the bottom value of a single lane. Compared lanes all start at zero. */
export const ValueAxisLabels = memo(function ValueAxisLabels({ model }: { model: GraphModel }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function renderLabel({ name, valueAxis }: GraphLane, value: number, y: number): ReactElement {
    // Altitudes lie close together, so "1.2k" could stand for both ends of the axis.
    const text = name === 'altM' ? formatter.formatNumber(value) : formatCompactNumber(formatter, t, value);
    const isClipped = valueAxis.isClipped && value === valueAxis.maxValue;
    return (
      <AxisLabel
        key={y}
        text={isClipped ? t('tripDetail.graph.orMore', { value: text }) : text}
        style={[styles.valueLabel, { top: y - LABEL_HEIGHT / 2 }]}
      />
    );
  }

  return (
    <View aria-hidden style={styles.valueAxis}>
      {model.lanes.map((lane) => [
        renderLabel(lane, lane.valueAxis.maxValue, lane.topY),
        model.lanes.length === 1 && renderLabel(lane, lane.valueAxis.minValue, lane.baselineY),
      ])}
    </View>
  );
});

interface PositionAxisLabelsProps {
  model: GraphModel;
  formatPosition: FormatPosition;
}

export const PositionAxisLabels = memo(function PositionAxisLabels({
  model,
  formatPosition,
}: PositionAxisLabelsProps): ReactElement {
  const [start, end] = model.domain;
  const getText = (fraction: number): string => getQuantityText(formatPosition(start + (end - start) * fraction));
  return (
    <View aria-hidden style={styles.positionAxis}>
      <AxisLabel text={getText(0)} style={styles.positionLabel} />
      <AxisLabel text={getText(0.5)} style={[styles.positionLabel, styles.middleLabel]} />
      <AxisLabel text={getText(1)} style={[styles.positionLabel, styles.endLabel]} />
    </View>
  );
});

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: LABEL_HEIGHT },
  valueAxis: { width: VALUE_AXIS_WIDTH },
  valueLabel: { position: 'absolute', right: spacing.sm },
  positionAxis: { flexDirection: 'row', marginLeft: VALUE_AXIS_WIDTH },
  positionLabel: { flex: 1 },
  middleLabel: { textAlign: 'center' },
  endLabel: { textAlign: 'right' },
});
