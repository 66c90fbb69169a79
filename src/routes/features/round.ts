export type RoundParams = {
  Visit: { appointmentId: string };
  PlanStreet: { street?: string; city?: string };
};

export const roundScreens = {};
