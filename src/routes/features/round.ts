import type { Street } from '../../domain/addresses/street';
import type { VisitOutcome } from '../../domain/entities/visit';
import { NoticesScreen } from '../../pages/planning/NoticesScreen';
import { PlanStreetScreen } from '../../pages/planning/PlanStreetScreen';
import { FlatsScreen } from '../../pages/round/FlatsScreen';
import { VisitScreen } from '../../pages/round/VisitScreen';

export type RoundParams = {
  Visit: { propertyId: string; appointmentId: string; outcome: VisitOutcome };
  Flats: { propertyId: string; appointmentId: string };
  PlanStreet: { street?: Street | null; userId?: string | null };
  Notices: { appointmentIds: string[] };
};

export const roundScreens = {
  Visit: VisitScreen,
  Flats: FlatsScreen,
  PlanStreet: PlanStreetScreen,
  Notices: NoticesScreen,
};
