import { useCallback, useRef, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import type { DiscOperation } from '../../store/persistence/operations';

export interface OperationRunner {
  /** Identifies the tile or button whose operation is running. */
  readonly pendingKey: string | null;
  /** Resolves to whether the operation succeeded. It is skipped while another is running. */
  readonly runOperation: (key: string, operation: DiscOperation) => Promise<boolean>;
}

export function useDiscOperation(): OperationRunner {
  const dispatch = useAppDispatch();
  const [pendingKey, setPendingKey] = useState<string | null>(null);
  const isRunning = useRef(false);
  const runOperation = useCallback<OperationRunner['runOperation']>(
    async (key, operation) => {
      if (isRunning.current) return false;
      isRunning.current = true;
      setPendingKey(key);
      const hasSucceeded = await dispatch(operation);
      isRunning.current = false;
      setPendingKey(null);
      return hasSucceeded;
    },
    [dispatch],
  );
  return { pendingKey, runOperation };
}
