import { isCurrencyCode } from '../../../constants/currencies';
import { foldText } from '../../search/foldText';
import type { RecordType } from '../../types';

function listWords(text: string): string[] {
  return text.split(',').map((word) => foldText(word.trim()));
}

/** The headings of each role, most specific first. */
export const HEADINGS = {
  date: listWords(`date, transaction date, datum, buchungstag, buchungsdatum, datum verrichting, fecha,
    data, 日付, 取引日, 日期, booking date, posting date, posted date, completed date, created,
    created at, timestamp, day, when`),
  amount: listWords(`amount, transaction amount, betrag, umsatz, bedrag, montant, importe, monto,
    importo, valor, kwota, belopp, 金額, 金额, sum, value, amt`),
  moneyIn: listWords(`money in, paid in, inflow, credit, credits, deposit, deposits, income, in,
    haben, einnahmen, einzahlung, eingang, ingreso, 入金, 入金額, 収入, saving, savings, saved`),
  moneyOut:
    listWords(`money out, paid out, outflow, debit, debits, withdrawal, withdrawals, withdraw,
    withdrawn, expense, expenses, spent, out, soll, ausgaben, auszahlung, ausgang, debet, gasto,
    出金, 出金額, 支出`),
  type: listWords(`income, type, transaction type, direction, debit credit, credit debit, dr cr, in out,
    income expense, kind, typ, art, tipo, af bij, 種類, 区分`),
  goal: listWords('goal, goal name, savings goal, objective, ziel, sparziel, objectif, 目標'),
  currency: listWords('currency, currency code, währung, munt, devise, moneda, 通貨'),
  category: listWords(
    'category, category name, kategorie, catégorie, categoría, カテゴリ, カテゴリー',
  ),
  kind: listWords('kind'),
  target: listWords('goal target'),
  memo: listWords(`payee, title, merchant, name, empfänger, handelaar, description, details, narrative,
    transaction description, verwendungszweck, beschreibung, omschrijving, libellé, concepto,
    descripción, 内容, 摘要, memo, note, notes, comment, comments, notiz, toelichting, メモ, 備考`),
};

const KNOWN_HEADINGS = new Set(Object.values(HEADINGS).flat());

const TYPE_WORDS: Record<RecordType, string[]> = {
  saving:
    listWords(`saving, savings, saved, save, deposit, income, credit, cr, c, in, inflow, +, true,
    einnahme, einzahlung, gutschrift, haben, bij, ingreso, 入金, 収入, 貯金`),
  expense:
    listWords(`expense, expenses, spent, spend, spending, withdraw, withdrawal, debit, dr, d, out,
    outflow, -, false, ausgabe, auszahlung, lastschrift, soll, af, gasto, 出金, 支出`),
};

export function parseTypeWord(text: string): RecordType | null {
  const word = foldText(text).replace(/\.$/, '');
  if (TYPE_WORDS.saving.includes(word)) return 'saving';
  return TYPE_WORDS.expense.includes(word) ? 'expense' : null;
}

function splitHeading(heading: string): string[] {
  return foldText(heading.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .split(/[\s!-@[-`{-~¢-¥₠-₿]+/)
    .filter(Boolean);
}

/** Returns the currency code that ends a heading such as "Withdrawals (SGD)". */
export function findHeadingCurrency(heading: string): string | undefined {
  const lastWord = splitHeading(heading).at(-1)?.toUpperCase() ?? '';
  return isCurrencyCode(lastWord) ? lastWord : undefined;
}

/** Removes case, accents, punctuation and a currency, as in "Amount in EUR". */
export function normalizeHeading(heading: string): string {
  const text = splitHeading(heading)
    .filter((word) => !isCurrencyCode(word.toUpperCase()))
    .join(' ');
  const withoutPreposition = text.replace(/ in$/, '');
  return findHeadingCurrency(heading) && HEADINGS.amount.includes(withoutPreposition)
    ? withoutPreposition
    : text;
}

export function isKnownHeading(heading: string): boolean {
  return KNOWN_HEADINGS.has(normalizeHeading(heading));
}
