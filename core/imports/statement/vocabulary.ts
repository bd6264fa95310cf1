import deburr from 'lodash/deburr';

// The words that banks use in English and the larger European languages. Patterns match the output of `toWords`.

const HEADING_PATTERNS = {
  date: /date|datum|\bdat[ao]\b|fecha|buchung(stag)?$|wertstellung|valuta|dag\b|\bday\b|posted|timestamp/,
  secondaryDate: /valu|valeur|valor|wert|post|settle|clear|complet|process|statement|verrekening|rente|\bdue\b/,
  amount: /amount|\bamt\b|betrag|bedrag|montant|import[eo]\b|\bvalor\b|belo[bp]|kwota|summa|^(umsatz|value|net|sum)\b/,
  netAmount: /^net(to)?\b/,
  debit:
    /deb[ie]t(?!or)|withdraw|\bout\b|outflow|\bsoll\b|belastung|ausga[nb]|cargo|uscit|spent|charges|^(af|dr|debe)\b/,
  credit:
    /[ck]redit(?!or)|deposit|(paid|money) in\b|inflow|haben|gutschrift|ein(gang|nahme)|abono|entrat|received|^(in|bij|cr|haber)\b/,
  fee: /^fee$/,
  balance: /balance|\bbal\b|saldo|solde|kontostand|limit/,
  foreign: /original|foreign|local|ursprung|fremd|\brate\b|koers|kurs/,
  identifier: /number|numm?er|\b(no|nr|id|ref)\b|referen|card|kaart|karte|account|konto|rekening|iban|code|che(ck|que)/,
  currency: /currency|\bccy\b|wae?hrung|^(munt|monn|devise|moneda|divisa)/,
  status: /^(status|state|statut|estado|stato|info)$/,
  counterparty:
    /payee|merchant|counter ?party|beneficia|empfae?nger|begue?nstig|auftraggeber|handelaar|\b(name|naam)\b/,
  description:
    /descri|detail|narrati|particulars|memo|beschreibung|verwendungszweck|omschrijving|mededeling|toelichting|libelle|concepto|causale|^te(x|ks)t$/,
  secondaryDescription: /referen|\bnotes?\b|remark|buchungstext/,
  owner: /account|card|holder|houder|inhaber/,
};

export type HeadingKind = keyof typeof HEADING_PATTERNS;
export type Direction = 'in' | 'out';

const MONEY_OUT_WORD = /^(debito?|debet|dbit|dr|db|d|s|soll|af|out|withdrawal|expense|purchase|cargo|belastung)$/;
const MONEY_IN_WORD = /^(credito?|kredit|crdt|cr|c|h|haben|bij|in|deposit|income|refund|abono|gutschrift)$/;
const PENDING_STATUS = /^(pending|processing|authori[sz]ed|(umsatz )?vorgemerkt|ausstehend|en attente|pendiente)$/;
const FAILED_STATUS = /^(declined|denied|failed|rejected|reverted|cancell?ed|void(ed)?|storniert|abgelehnt)$/;
const BALANCE_DESCRIPTION =
  /^((opening|closing|beginning|starting|ending|previous|final) balance|balance (brought |carried )?forward|balance$|(anfangs|end|schluss)saldo|(alter |neuer )?kontostand|(begin|eind)saldo|saldo (inicial|final|anterior|iniziale)|(ancien|nouveau) solde|solde (initial|final))/;
const TOTAL_DESCRIPTION = /^((sub|grand )?totals?|summe|totaal|totale)$/;
const CARD_PAYMENT_DESCRIPTION =
  /payment|\bpy?mt\b|autopay|thank you|direct debit|transfer|zahlung|lastschrift|ausgleich|uberweisung|betaling|paiement|prelevement|virement|\bpago\b|pagamento/;
const REFUND_DESCRIPTION = /refund|return|reversal|cash ?back|erstattung|retour|rembours|reembolso|devolu|rimborso/;

/** Lower case without accents, with single spaces in place of ASCII punctuation. */
export function toWords(text: string): string {
  return deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~]+/g, ' ')
    .trim();
}

/** The words of a description that have no digits, because banks add dates and reference numbers. */
export function toMerchantKey(description: string): string {
  const words = toWords(description).split(' ');
  return words.filter((word) => !/\d/.test(word)).join(' ');
}

export function isHeadingOf(kind: HeadingKind, heading: string): boolean {
  return HEADING_PATTERNS[kind].test(toWords(heading));
}

export function readDirection(cell: string): Direction | null {
  const word = toWords(cell);
  if (cell === '-' || MONEY_OUT_WORD.test(word)) return 'out';
  return cell === '+' || MONEY_IN_WORD.test(word) ? 'in' : null;
}

export const isPendingStatus = (cell: string): boolean => PENDING_STATUS.test(toWords(cell));
export const isFailedStatus = (cell: string): boolean => FAILED_STATUS.test(toWords(cell));
export const isBalanceDescription = (text: string): boolean => BALANCE_DESCRIPTION.test(toWords(text));
export const isTotalDescription = (text: string): boolean => TOTAL_DESCRIPTION.test(toWords(text));
export const isCardPaymentDescription = (text: string): boolean => CARD_PAYMENT_DESCRIPTION.test(toWords(text));
/** Only a card issuer thanks for a payment, so such a row is money in. */
export const isPaymentReceipt = (text: string): boolean => /payment.* thank you/.test(toWords(text));
export const isRefundDescription = (text: string): boolean => REFUND_DESCRIPTION.test(toWords(text));
