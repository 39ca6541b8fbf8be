import type { Core } from './core';
import type { Participant } from './sampler';

export class HistoryService implements Participant {
  constructor(readonly core: Core) {}

  onPause() {}
}
