import assert from 'node:assert/strict';
import { listCashDays } from '../../../src/database/queries/payments';
import { groupItems } from '../../../src/domain/collections/groupItems';
import { listShownCash } from '../../support/invoiceSteps';
import type { TestDevice } from '../../support/testDevice';
import type { FinalState } from './feature';

interface Movement {
  paymentId: string;
  invoiceId: string;
  cents: number;
  date: string;
  /** Null for a transfer. */
  cashUserId: string | null;
  deviceId: string;
}

export const toCents = (amount: string) => Math.round(Number(amount) * 100);
const sumCents = (items: { cents: number }[]) => items.reduce((sum, { cents }) => sum + cents, 0);

/** What the simulated users did with money, in integer cents and apart from the app's rules. */
export class MoneyLedger {
  readonly movements: Movement[] = [];
  readonly voidedIds = new Set<string>();
  /** For each issued invoice and cancellation: the invoice from which it descends. */
  readonly originalIds = new Map<string, string>();
  private readonly balancesByRecordIds = new Map<string, string>();

  async checkDevice(session: TestDevice): Promise<void> {
    await this.checkOwnCashIsShown(session);
    await this.checkBalancesFollowRecords(session);
  }

  async checkFinalState({ devices, master }: FinalState): Promise<void> {
    for (const { app } of devices) await this.checkCashShownEqualsCashTaken(app);
    await this.checkMoneyIsConserved(master);
  }

  private listCountedMovements(): Movement[] {
    return this.movements.filter(({ paymentId }) => !this.voidedIds.has(paymentId));
  }

  /** No sync, cancellation or reassignment takes a user's own entry off their device. */
  private async checkOwnCashIsShown({ store, user, device }: TestDevice): Promise<void> {
    const days = await listCashDays(store.db, user, { dayCount: 100 });
    const shown = days.flatMap(({ takings }) => takings.flatMap(({ payments }) => payments));
    for (const { paymentId, cents, date, cashUserId, deviceId } of this.movements) {
      if (deviceId !== device.id || cashUserId !== user.id) continue;
      const isShown = shown.some(
        (entry) => entry.id === paymentId && entry.date === date && toCents(entry.amount) === cents,
      );
      assert.ok(
        isShown,
        `${user.id} does not see payment ${paymentId} of ${cents} cents on ${date}`,
      );
    }
  }

  /** The same invoices and payments give the same balances, on any device at any time. */
  private async checkBalancesFollowRecords({ store: { db } }: TestDevice): Promise<void> {
    const invoices = await db
      .selectFrom('invoice')
      .selectAll()
      .where('status', '!=', 'draft')
      .orderBy('id')
      .execute();
    const payments = await db.selectFrom('payment').selectAll().orderBy('id').execute();
    for (const [originalId, group] of groupItems(
      invoices,
      ({ id }) => this.originalIds.get(id) ?? id,
    )) {
      const groupPayments = payments.filter(({ invoiceId }) =>
        group.some(({ id }) => id === invoiceId),
      );
      const recordIds = [...group, ...groupPayments].map(({ id }) => id).join();
      const balances = group
        .map(({ total, paidAmount, paidOn }) => `${paidAmount} of ${total} on ${paidOn}`)
        .join();
      const earlierBalances = this.balancesByRecordIds.get(recordIds) ?? balances;
      assert.equal(
        balances,
        earlierBalances,
        `The balances of invoice ${originalId} changed from ${earlierBalances} to ${balances} without a payment or an invoice`,
      );
      this.balancesByRecordIds.set(recordIds, balances);
    }
  }

  private async checkCashShownEqualsCashTaken(session: TestDevice): Promise<void> {
    const { user } = session;
    const cashMovements = this.listCountedMovements().filter(({ cashUserId }) =>
      user.role === 'master' ? cashUserId !== null : cashUserId === user.id,
    );
    const taken = [
      ...groupItems(cashMovements, ({ date, cashUserId }) => `${date} ${cashUserId}`),
    ].map(([key, movements]) => [key, sumCents(movements)]);
    const shown = (await listShownCash(session)).map(({ date, userId, total }) => [
      `${date} ${userId}`,
      toCents(total),
    ]);
    const omitZeros = (sums: (string | number)[][]) =>
      Object.fromEntries(sums.filter(([, cents]) => cents !== 0));
    assert.deepEqual(omitZeros(shown), omitZeros(taken));
  }

  /** What was paid on an invoice and its successors counts exactly once for those in force. */
  private async checkMoneyIsConserved({ store: { db } }: TestDevice): Promise<void> {
    const invoices = await db.selectFrom('invoice').selectAll().execute();
    const cancelledIds = new Set(invoices.map(({ cancelsInvoiceId }) => cancelsInvoiceId));
    const invoicesInForce = invoices.filter(
      ({ id, cancelsInvoiceId }) =>
        this.originalIds.has(id) && !cancelsInvoiceId && !cancelledIds.has(id),
    );
    for (const [originalId, group] of groupItems(invoicesInForce, ({ id }) =>
      this.originalIds.get(id)!,
    )) {
      const counted = sumCents(group.map(({ paidAmount }) => ({ cents: toCents(paidAmount) })));
      const paid = sumCents(
        this.listCountedMovements().filter(
          ({ invoiceId }) => this.originalIds.get(invoiceId) === originalId,
        ),
      );
      assert.equal(
        counted,
        paid,
        `Invoice ${originalId} counts ${counted} cents, but ${paid} were paid`,
      );
    }
  }
}
