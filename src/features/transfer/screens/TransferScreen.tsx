import { ImportResultView } from '../components/ImportResultView';
import { NextPartView } from '../components/NextPartView';
import { TransferFailureView } from '../components/TransferFailureView';
import { TransferOverview } from '../components/TransferOverview';
import { TransferProgressView } from '../components/TransferProgressView';
import { useTransfer } from '../hooks/transferQueries';

export function TransferScreen() {
  const { state, startExport, startImport, cancelTask, resetState } =
    useTransfer();

  switch (state.status) {
    case 'idle':
      return (
        <TransferOverview
          onExport={() => startExport()}
          onImport={startImport}
        />
      );
    case 'running':
      return (
        <TransferProgressView progress={state.progress} onCancel={cancelTask} />
      );
    case 'partExported':
      return <NextPartView part={state.nextPart} onExport={startExport} />;
    case 'imported':
      return <ImportResultView result={state.result} onImport={startImport} />;
    case 'failed':
      return (
        <TransferFailureView
          failure={state.failure}
          onRetry={state.retry}
          onClose={resetState}
        />
      );
  }
}
