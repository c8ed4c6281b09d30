import { createContext, useContext } from 'react';

export interface DialogAction<Choice extends string> {
  choice: Choice;
  label: string;
  variant: 'primary' | 'danger' | 'secondary';
}

export interface DialogOptions<Choice extends string> {
  title: string;
  message: string;
  actions: DialogAction<Choice>[];
  /** The label of the button that dismisses the dialog. */
  dismissLabel: string;
}

export interface Feedback {
  /** Resolves with the pressed action's `choice`, or null when the dialog is dismissed. */
  showDialog: <Choice extends string>(options: DialogOptions<Choice>) => Promise<Choice | null>;
  /** Shows a snackbar. */
  showMessage: (message: string) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback() was called outside FeedbackContext.');
  return feedback;
}
