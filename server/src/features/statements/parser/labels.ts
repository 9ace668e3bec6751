const MAX_LABEL_LENGTH = 60;

/** `Post Date`, `POST_DATE` and `PostDate` are one label, and a currency after it is ignored. */
function compactLabel(text: string): string {
  return text
    .toLowerCase()
    .replace(/(?<![a-z])((dalam|in) )?(idr|rp|rupiah)(?![a-z])/g, '')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns a matcher of whole labels. It also takes a label printed twice, as in `Tanggal/Date`. */
export function createLabelMatcher<Name extends string>(
  patternsByName: Record<Name, string[]>,
): (text: string) => Name | undefined {
  const expressions = Object.entries<string[]>(patternsByName).map(
    ([name, patterns]) => [name as Name, new RegExp(`^(${patterns.join('|')}){1,2}$`)] as const,
  );
  return (text) => {
    if (text === '' || text.length > MAX_LABEL_LENGTH) return undefined;
    const label = compactLabel(text);
    return expressions.find(([, expression]) => expression.test(label))?.[0];
  };
}

export const ACCOUNT_LABELS = ['(no|nomor|nomer)?rek(ening)?', '(account|acct|acc)(no|number)?'];
export const CURRENCY_LABELS = ['(kode)?matauang', 'valuta', 'currency(code)?', 'ccy'];
