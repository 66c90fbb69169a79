import type { MailContext } from '../mail/mailContext';

export interface PasswordCost {
  /** In KiB. */
  memoryCost: number;
  timeCost: number;
  parallelism: number;
}

export interface AuthContext extends MailContext {
  passwordCost: PasswordCost;
}
