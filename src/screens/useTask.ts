import { useRef, useState } from 'react';

/** The state of something a button starts. A second press while it runs does nothing. */
export function useTask(work: () => Promise<unknown>) {
  const [state, setState] = useState<'idle' | 'busy' | 'done' | 'failed'>('idle');
  const running = useRef(false);
  async function run() {
    running.current = true;
    setState('busy');
    try {
      await work();
      setState('done');
    } catch {
      setState('failed');
    }
    running.current = false;
  }
  return [state, () => void (running.current || run())] as const;
}
