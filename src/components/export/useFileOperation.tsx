import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { describeProblem } from '../../services/export/describeProblem';
import { InputFileError } from '../../services/export/inputFileError';
import { OperationCancelledError, type OperationOptions } from '../../services/export/operation';

import { ProgressDialog } from './ProgressDialog';

type OperationKind = 'export' | 'backup' | 'restore' | 'import';

interface Progress {
  controller: AbortController;
  percent: number;
  isCancelling: boolean;
}

/** Shows the progress dialog while `operation` runs. */
type TrackProgress = <Result>(operation: (options: OperationOptions) => Promise<Result>) => Promise<Result>;

export interface FileOperation {
  /** Runs `steps`, and tells the user when they fail or are cancelled. */
  startOperation: (steps: (trackProgress: TrackProgress) => Promise<void>) => void;
  progressDialog: ReactElement | null;
}

export function useFileOperation(kind: OperationKind): FileOperation {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const { showDialog, showMessage } = useFeedback();
  const formatter = useFormatter();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  function updatePercent(fraction: number): void {
    const percent = Math.floor(fraction * 100);
    setProgress((current) => (current && current.percent !== percent ? { ...current, percent } : current));
  }

  const trackProgress: TrackProgress = async (operation) => {
    const controller = new AbortController();
    setProgress({ controller, percent: 0, isCancelling: false });
    try {
      return await operation({ signal: controller.signal, onProgress: updatePercent });
    } finally {
      setProgress(null);
    }
  };

  function cancelOperation(): void {
    progress?.controller.abort();
    setProgress((current) => current && { ...current, isCancelling: true });
  }

  function showFailure(error: unknown): void {
    if (error instanceof OperationCancelledError) {
      showMessage(t('data.cancelled'));
      return;
    }
    const isRefusal = error instanceof InputFileError;
    if (!isRefusal) reportError(error);
    void showDialog({
      title: t(`data.failed.${kind}`),
      message: isRefusal ? describeProblem(error.problem, t, formatter) : t('data.failed.message'),
      actions: [],
      dismissLabel: t('common.close'),
    });
  }

  return {
    startOperation(steps) {
      // The share sheet and the document picker reject a second call while the first one is opening.
      if (isRunning) return;
      setIsRunning(true);
      void steps(trackProgress)
        .catch(showFailure)
        .finally(() => setIsRunning(false));
    },
    progressDialog: progress && (
      <ProgressDialog
        title={t(`data.progress.${kind}`)}
        percent={progress.percent}
        isCancelling={progress.isCancelling}
        onCancel={cancelOperation}
      />
    ),
  };
}
