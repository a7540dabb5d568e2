import type { ReactNode } from 'react';

import { YARD } from '../demo/yard';
import { Card } from './Card';
import './scenes.css';

interface Props {
  title: string;
  /** What the machine can be doing, and whether it is. */
  activities: Record<string, boolean>;
  /** SVG shapes, on an area the size of the yard. */
  children: ReactNode;
}

export function SceneCard({ title, activities, children }: Props) {
  const active = Object.keys(activities).filter((name) => activities[name]);
  const status = (
    <span className="status" data-active={active.length > 0} data-testid="sidebar-status">
      {active.join(' · ') || 'At rest'}
    </span>
  );

  return (
    <Card title={title} aside={status}>
      <svg className="scene" viewBox={`0 0 ${YARD.w} ${YARD.h}`} aria-hidden>
        <clipPath id="scene-edge">
          <rect width={YARD.w} height={YARD.h} rx={5} />
        </clipPath>
        <g clipPath="url(#scene-edge)">{children}</g>
      </svg>
    </Card>
  );
}
