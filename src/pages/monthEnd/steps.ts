import type { ComponentType } from 'react';
import { DatevStep, DirectDebitStep, StatementStep } from '../banking/BankingSteps';
import { CreditsStep } from '../payments/CreditsScreen';

/** The steps in the order in which the master takes them. Each renders a `StepCard`. */
export const MONTH_END_STEPS: Record<string, ComponentType> = {
  directDebit: DirectDebitStep,
  statement: StatementStep,
  credits: CreditsStep,
  datev: DatevStep,
};
