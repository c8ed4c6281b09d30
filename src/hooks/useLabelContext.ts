import { useTranslation } from 'react-i18next';

import type { LabelContext } from '../services/history/historyLabels';

import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

export function useLabelContext(): LabelContext {
  return { formatter: useFormatter(), translate: useTranslation().t, today: useToday() };
}
