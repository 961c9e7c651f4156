import { useRef, useState } from 'react';
import { convertToFailure, type Failure } from '../domain/failure';

export interface AsyncAction<Parameters extends unknown[] = []> {
  /** Never rejects, and ignores a call while the previous one is running. */
  run(...parameters: Parameters): Promise<void>;
  isRunning: boolean;
  /** The failure of the latest run. */
  failure: Failure | null;
}

export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await action(...parameters);
    } catch (error) {
      setFailure(convertToFailure(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, failure };
}
