import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { FeedbackContext, type DialogOptions, type Feedback } from '../../hooks/useFeedback';
import { MAX_CONTENT_WIDTH, radius } from '../../theme/tokens';
import { AppDialog } from '../AppDialog';
import { Button } from '../Button';

const MESSAGE_DURATION_MS = 5000;
const TAB_BAR_CLEARANCE = 88;

interface QueuedDialog extends DialogOptions<string> {
  /** Receives the index of the pressed action, or null. */
  onClose: (actionIndex: number | null) => void;
}

/** Shows the dialogs, one at a time, and the snackbar that `useFeedback` requests. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialogs, setDialogs] = useState<QueuedDialog[]>([]);
  const [message, setMessage] = useState<string | null>(null);

  const feedback = useMemo<Feedback>(
    () => ({
      showMessage: setMessage,
      showDialog: (options) =>
        new Promise((resolve) => {
          const dialog: QueuedDialog = {
            ...options,
            onClose(actionIndex) {
              setDialogs((queue) => queue.filter((queued) => queued !== dialog));
              resolve(actionIndex === null ? null : (options.actions[actionIndex]?.choice ?? null));
            },
          };
          setDialogs((queue) => [...queue, dialog]);
        }),
    }),
    [],
  );

  const [dialog] = dialogs;
  return (
    <FeedbackContext value={feedback}>
      {children}
      {dialog && (
        <AppDialog
          title={dialog.title}
          message={dialog.message}
          onDismiss={() => dialog.onClose(null)}
          actions={
            <>
              {dialog.actions.map((action, index) => (
                <Button
                  key={action.choice}
                  label={action.label}
                  variant={action.variant}
                  onPress={() => dialog.onClose(index)}
                />
              ))}
              <Button
                label={dialog.dismissLabel}
                variant={dialog.actions.length > 0 ? 'text' : 'primary'}
                onPress={() => dialog.onClose(null)}
              />
            </>
          }
        />
      )}
      {message !== null && (
        <Portal>
          <Snackbar
            key={message}
            visible
            duration={MESSAGE_DURATION_MS}
            onDismiss={() => setMessage(null)}
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}
          >
            {message}
          </Snackbar>
        </Portal>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_CLEARANCE, maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  snackbar: { borderRadius: radius.button },
});
