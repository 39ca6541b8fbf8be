import type { Participant } from './sampler';

/** A closed tab runs nothing, so a browser has nothing to schedule. */
export class BackgroundSchedule implements Participant {
  onResume() {}
}
