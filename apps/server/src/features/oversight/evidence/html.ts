/** Markup that `html` has built. Any plain string is text. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false) return '';
  return String(content ?? '').replace(/[<>&"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + render(values[index])).join(''));
}

/** A list of facts, without those that have no value. */
export function facts(values: Record<string, Content>): Markup {
  const known = Object.entries(values).filter(([, value]) => render(value) !== '');
  return html`<dl>
    ${known.map(
      ([name, value]) =>
        html`<dt>${name}</dt>
          <dd><bdi>${value}</bdi></dd>`,
    )}
  </dl>`;
}

export const PAGE_STYLE = new Markup(`<style>
  body { font: 16px/1.45 system-ui, sans-serif; color: #000; background: #fff; max-width: 62rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere }
  h1 { margin: 0 0 1rem } h2 { margin: 2.5rem 0 .5rem } h3, h4 { margin: 0 0 .5rem }
  a { color: #0060cf } code { font-size: .8125rem }
  dl { display: grid; grid-template-columns: 7.5rem 1fr; gap: .2rem 1rem; margin: 0 } dt { color: #5c5c63 } dd { margin: 0 }
  bdi { white-space: pre-line } ul { margin: .25rem 0; padding-left: 1.25rem }
  article { display: grid; grid-template-columns: 18rem 1fr; gap: 1rem 1.5rem; padding: 1.25rem 0; border-top: 1px solid #d8d8dd; break-inside: avoid }
  section { padding: 1.25rem 0; border-top: 1px solid #d8d8dd; break-inside: avoid }
  article.version { border: 0; padding-top: 0 }
  img { display: block; max-width: 100%; max-height: 22rem; border-radius: 8px }
  .notice { background: #fff3df; color: #6b3a00; border-radius: 12px; padding: .75rem 1rem; margin: 0 0 1rem }
  header .notice { margin: 1.5rem 0 0 }
  table { border-collapse: collapse; width: 100%; font-size: .875rem; overflow-wrap: normal } .scrolls { overflow-x: auto }
  th, td { text-align: left; vertical-align: top; padding: .35rem 1rem .35rem 0; border-top: 1px solid #d8d8dd }
  @media (max-width: 44rem) { article { grid-template-columns: 1fr } }
</style>`);
