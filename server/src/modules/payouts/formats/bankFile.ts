import { entryTypeNames } from '@parvis/core/messages/payoutFiles';
import { formatDecimal } from '@parvis/core/rules/money';
import { sumAmounts } from '@parvis/core/rules/payouts';
import anyAscii from 'any-ascii';
import { Document } from 'sepa';
import type { RunSnapshot } from '../snapshot';

const maxNameLength = 70;
const maxRemittanceLength = 140;

/** Reduces `text` to the SEPA character set. Banks also reject a leading, trailing or doubled slash. */
function toSepaText(text: string, maxLength: number): string {
  return anyAscii(text)
    .replaceAll('&', '+')
    .replace(/[^a-zA-Z0-9/?:().,'+-]+/g, ' ')
    .replace(/\/+/g, '/')
    .replace(/^[ /]+/, '')
    .slice(0, maxLength)
    .replace(/[ /]+$/, '');
}

/** Returns the first of `names` that keeps a letter or a digit, since a bank rejects a blank name. */
function toSepaName(...names: string[]): string {
  return (
    names.map((name) => toSepaText(name, maxNameLength)).find((name) => /[a-z0-9]/i.test(name)) ??
    'NOTPROVIDED'
  );
}

/** One transfer for each payee. The message id is fixed for a run, so a bank can detect a second upload. */
export function writeBankFile(snapshot: RunSnapshot): string {
  const { id, number, companyName, companyIban, language } = snapshot;
  if (!companyIban) throw new Error(`run ${id} has transfers but no companyIban`);
  const messageId = `PARVIS-${number}-${id.slice(0, 8).toUpperCase()}`;

  const document = new Document('pain.001.001.09');
  document.grpHdr.id = messageId;
  document.grpHdr.created = new Date(snapshot.createdAt);
  document.grpHdr.initiatorName = toSepaName(companyName);

  const payment = document.createPaymentInfo();
  // The library reads the date in the process's time zone.
  payment.requestedExecutionDate = new Date(`${snapshot.executionDate}T12:00:00`);
  payment.debtorName = toSepaName(companyName);
  payment.debtorIBAN = companyIban;
  document.addPaymentInfo(payment);

  for (const { name, holderName, iban, items } of snapshot.payees) {
    const transferItems = items.filter(({ method }) => method === 'transfer');
    if (transferItems.length === 0) continue;
    if (iban === null || holderName === null)
      throw new Error(`run ${id} has a transfer without bank details`);
    const purposes = new Set(transferItems.map(({ kind }) => entryTypeNames[kind][language]));

    const transfer = payment.createTransaction();
    transfer.end2endId = `${messageId}-${payment.transactionCount + 1}`;
    transfer.creditorName = toSepaName(holderName, name);
    transfer.creditorIBAN = iban;
    // The library takes and sums floats. `validateTransferTotal` keeps their error far below half a cent.
    transfer.amount = Number(formatDecimal(sumAmounts(transferItems), 'EUR'));
    transfer.remittanceInfo = toSepaText(`${[...purposes].join(', ')} - ${companyName}`, maxRemittanceLength);
    payment.addTransaction(transfer);
  }
  return document.toString();
}
