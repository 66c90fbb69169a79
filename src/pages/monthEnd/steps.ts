import type { ComponentType } from 'react';
import { DatevStep, DirectDebitStep, StatementStep } from '../banking/BankingSteps';
import { BillingStep } from '../billing/BillingScreen';
import { UnbilledFeesStep } from '../fees/UnbilledFeesScreen';
import { CreditsStep } from '../payments/CreditsScreen';
import { RemindersStep } from '../reminders/RemindersScreen';

/** The steps in the order in which the master takes them. Each renders a `StepCard`. */
export const MONTH_END_STEPS: Record<string, ComponentType> = {
  billing: BillingStep,
  fees: UnbilledFeesStep,
  directDebit: DirectDebitStep,
  statement: StatementStep,
  reminders: RemindersStep,
  credits: CreditsStep,
  datev: DatevStep,
};
