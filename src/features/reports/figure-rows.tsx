import { Fragment, type ReactElement } from 'react';

import { Divider, ValueRow } from '@/src/components/ui';
import type { PaperFigure } from '@/src/features/paper/paper';

/** A paper's figures as the rows of a `Card`. An emphasized figure is a sum, and gets a divider above it. */
export function FigureRows({ figures }: { figures: readonly PaperFigure[] }): ReactElement[] {
  return figures.map(({ label, value, emphasis }) => (
    <Fragment key={label}>
      {emphasis && <Divider />}
      <ValueRow label={label} amount={value} strong={emphasis !== undefined} />
    </Fragment>
  ));
}
