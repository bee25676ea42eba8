import { clockTicked } from '../../store/slices/nowSlice';

/** Stores the current instant at once, each minute and on foreground, until `dispose`. */
export function dispatchClockTicks({ store, clock, events }) {
  const dispatchTick = () => store.dispatch(clockTicked(clock.getNow()));
  dispatchTick();
  events.addListener('foreground', dispatchTick);
  events.addListener('dispose', clock.subscribe(dispatchTick));
}
