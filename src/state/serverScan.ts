import { useEffect, useState } from 'react';
import {
  INITIAL_SCAN_STATE,
  startServerScan,
  type ScanState,
} from '../services/servers/serverScan';
import { useAdapters } from './services';

/** Scans while `isEnabled`, and again on each return from the background or the system settings. */
export function useServerScan(isEnabled: boolean): ScanState & { restartScan(): void } {
  const adapters = useAdapters();
  const [state, setState] = useState(INITIAL_SCAN_STATE);
  const [scanIndex, setScanIndex] = useState(0);

  useEffect(() => {
    if (isEnabled) return startServerScan(adapters, setState);
  }, [adapters, isEnabled, scanIndex]);

  useEffect(
    () =>
      adapters.lifecycle.subscribe((isInForeground) => {
        if (isInForeground) setScanIndex((index) => index + 1);
      }),
    [adapters],
  );

  return { ...state, restartScan: () => setScanIndex(scanIndex + 1) };
}
