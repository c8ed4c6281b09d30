import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';
import { useToday } from './useToday';
import type { LabelContext } from '../services/history/historyLabels';

export function useLabelContext(): LabelContext {
  return { formatter: useFormatter(), translate: useTranslation().t, today: useToday() };
}
