import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { FALLBACK_CURRENCY_CODE, getCurrency } from '../src/constants/currencies';
import { toLocalDay } from '../src/domain/days';
import { FileError, formatFileError } from '../src/domain/files/FileError';
import { readFileText } from '../src/domain/files/fileText';
import { formatRowProblem } from '../src/domain/files/import/formatRowProblem';
import { createImportPreview } from '../src/domain/files/import/importPreview';
import { parseImportSource } from '../src/domain/files/import/importSource';
import { createInitialData } from '../src/domain/initialData';
import { createI18n } from '../src/locales/createI18n';
import { runTask } from '../src/store/runTask';

const USAGE = 'Usage: npm run read-file -- FILE [--currency EUR] [--locale de-DE]';
const { t } = createI18n('en');

/** Prints what the import preview would show for a file on a fresh install. */
async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      currency: { type: 'string', default: FALLBACK_CURRENCY_CODE },
      locale: { type: 'string', default: 'en-US' },
    },
  });
  const [name] = positionals;
  if (name === undefined) throw new Error(USAGE);
  const { locale } = values;
  const currency = getCurrency(values.currency.toUpperCase()).code;
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', name);

  const text = await readFileText({
    name,
    sizeBytes: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  const source = await runTask(parseImportSource(text, locale));
  const context = {
    locale,
    today: toLocalDay(Date.now()),
    defaultGoalId: null,
    newGoalName: t('importing.defaultGoalName'),
    newGoalCurrency: currency,
  };
  const { rows, skipped, questions, answers } = await runTask(
    createImportPreview(source, {}, createInitialData(currency), context),
  );

  const preselected = { ...answers, columns: answers.mapping, currency };
  const output = {
    records: rows.map(({ date, type, amountMinor, category, memo }) => ({
      date,
      type,
      amountMinor,
      category,
      memo,
    })),
    skipped: skipped.map((row) => ({ line: row.line, reason: formatRowProblem(row, t) })),
    questions: questions.map((question) => ({
      ...question,
      preselected: preselected[question.topic],
    })),
  };
  console.log(JSON.stringify(output, null, 2));
}

printPreview().catch((error: Error) => {
  console.error(error instanceof FileError ? formatFileError(error, t) : error.message);
  process.exitCode = 1;
});
