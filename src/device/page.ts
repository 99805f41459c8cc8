/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 36 } as const;

/** Chromium, which prints on Android, takes its margins from CSS alone. The last rule wins. */
export function withPageRule(html: string): string {
  return `${html}<style>@page { size: A4; margin: ${PAGE.margin}pt }</style>`;
}
