/** Paper is the same in dark mode: it shows what the customer will hold. */
export interface PaperInks {
  ground: string;
  text: string;
  quiet: string;
  rule: string;
  accent: string;
  onAccent: string;
  tint: string;
  /** A second colour, for the document's number. */
  mark: string;
}

export const paperInks = {
  classic: {
    ground: '#ffffff',
    text: '#2e251b',
    quiet: '#6b5d4f',
    rule: '#e6ded4',
    accent: '#80583a',
    onAccent: '#ffffff',
    tint: '#f7f1e9',
    mark: '#2e251b',
  },
  market: {
    ground: '#ffffff',
    text: '#14213a',
    quiet: '#515d73',
    rule: '#d9dfea',
    accent: '#14284b',
    onAccent: '#ffffff',
    tint: '#f0f3f9',
    mark: '#ffc845',
  },
  boutique: {
    ground: '#ffffff',
    text: '#2b1a1f',
    quiet: '#6f5a60',
    rule: '#e5d3d6',
    accent: '#7a1f3d',
    onAccent: '#ffffff',
    tint: '#faf3f4',
    mark: '#6f5a60',
  },
  carbon: {
    ground: '#ffffff',
    text: '#1c2f7c',
    quiet: '#46569b',
    rule: '#8f9bd0',
    accent: '#1c2f7c',
    onAccent: '#ffffff',
    tint: '#fdf7d8',
    mark: '#c02626',
  },
  studio: {
    ground: '#ffffff',
    text: '#101613',
    quiet: '#56615b',
    rule: '#e1e6e3',
    accent: '#0a6b4b',
    onAccent: '#ffffff',
    tint: '#dff5e8',
    mark: '#0a6b4b',
  },
} as const satisfies Record<string, PaperInks>;

export const stampInks = { paid: '#0b7349', void: '#c02626' } as const;

/** A thermal printer prints only black dots. */
export const slipInks = { ground: '#ffffff', text: '#000000' } as const;
