import { formatCount, type ReportFigures } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Column, Notice, Row, StatTile } from '@/components/ui';
import { listFigures } from '../reportFigures';

export function FigureTiles({ figures }: { figures: ReportFigures | null }): ReactNode {
  return (
    <Column>
      <Row isWrapping>
        {listFigures(figures).map((figure) => (
          <StatTile key={figure.label} {...figure} />
        ))}
      </Row>
      {figures?.openCount ? (
        <Notice
          tone="neutral"
          message={`${formatCount(figures.openCount, 'appointment')} still open`}
        />
      ) : null}
    </Column>
  );
}
