/** Markup that is safe to send. Only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue =
  Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (typeof value === 'string' || typeof value === 'number') {
    return String(value).replace(
      /[&<>"']/g,
      character => `&#${character.charCodeAt(0)};`,
    );
  }
  return value ? value.markup : '';
}

/** Escapes every interpolated string. `false`, `null` and `undefined` render as nothing. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {markup: String.raw({raw: strings}, ...values.map(renderValue))};
}
