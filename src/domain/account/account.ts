import type { UserRole } from '../entities/user';

export interface AccountUser {
  id: string;
  email: string;
  name: string;
  role: UserRole;
  districtId: string;
}

export interface AccountDevice {
  id: string;
  /** Unique among one user's devices. It is part of every invoice number. */
  number: number;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface LoginResponse extends TokenPair {
  user: AccountUser & { assignedPropertyIds: string[] };
  device: AccountDevice;
}

export interface DeviceSummary extends AccountDevice {
  userId: string;
  name: string | null;
  createdAt: string;
  lastSyncedAt: string | null;
  revokedAt: string | null;
}

export interface DeviceStatus {
  /** The device must erase its synced data. */
  isRevoked: boolean;
  /** It must erase its unsent work too. */
  isDistrictDeleted?: boolean;
}
