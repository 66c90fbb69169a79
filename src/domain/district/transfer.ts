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
  /** Employees' appointments outside the scope. They follow their property. */
  followingAppointmentCount: number;
  /** Masters' appointments outside the scope. They stay, as a master can open any property. */
  remainingAppointmentCount: number;
}

export function isEmptyWorkload({ propertyCount, appointmentCount }: Workload): boolean {
  return propertyCount === 0 && appointmentCount === 0;
}
