import { AppError } from '../../domain/errors/appError';
import type { Session } from './session';

/** The server would refuse the record only after its letter had been handed over. */
export function assertMaster({ id, role }: Session['user']): void {
  if (role !== 'master') throw new AppError('forbidden', `user ${id} is not a master`);
}
