import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { IconComponent } from '../../../components';
import {
  WORK_STATES,
  type WorkCounts,
  type WorkState,
} from '../../../domain/planning/yearOverview';
import type { Tone } from '../../../theme';

export const WORK_STATE_STYLES: Record<WorkState, { icon: IconComponent; tone: Tone }> = {
  due: { icon: Clock, tone: 'accent' },
  planned: { icon: Calendar, tone: 'neutral' },
  done: { icon: TickCircle, tone: 'good' },
};

/** The state that needs the most attention; undefined without any work. */
export function findMostUrgentState(counts: WorkCounts): WorkState | undefined {
  return WORK_STATES.find((state) => counts[state] > 0);
}
