/** What a master gives to one member of the team. */
export type TransferScope =
  /** With an `assigneeId`, only that user's properties in the streets. */
  | { kind: 'streets'; streetKeys: string[]; assigneeId: string | null }
  | { kind: 'properties'; propertyIds: string[] }
  | { kind: 'appointments'; appointmentIds: string[] }
  /** All properties and planned appointments of a user. */
  | { kind: 'workload'; userId: string };

export interface Workload {
  propertyCount: number;
  /** Planned appointments only. */
  appointmentCount: number;
}

/** What the recipient gains, and what happens to the properties' other planned appointments. */
export interface TransferEffects extends Workload {
  /** Appointments outside the scope that follow their property. */
  followingAppointmentCount: number;
  /** Appointments outside the scope that stay with a master or a borrower. */
  remainingAppointmentCount: number;
  /** Properties that stay with their assignee, and that the recipient borrows for an appointment. */
  lentPropertyCount: number;
}

export function isEmptyWorkload({ propertyCount, appointmentCount }: Workload): boolean {
  return propertyCount === 0 && appointmentCount === 0;
}
