// Removes what Hermes lacks, so that using it fails a test instead of a phone.
for (const name of [
  'PluralRules',
  'DisplayNames',
  'Segmenter',
  'ListFormat',
  'RelativeTimeFormat',
  'Locale',
]) {
  delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;

Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct(NumberFormat, [locale, options]) {
    if (options?.notation || options?.signDisplay)
      throw new Error('Hermes on iOS does not support notation or signDisplay');
    const formatter = new NumberFormat(locale, options);
    const { format } = formatter;
    return Object.defineProperty(formatter, 'format', {
      value: (value) => {
        if (typeof value !== 'number')
          throw new TypeError(`Hermes cannot format a ${typeof value}`);
        return format(value);
      },
    });
  },
});
