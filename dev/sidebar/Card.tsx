import type { ReactNode } from 'react';

interface Props {
  title: string;
  /** Shown at the far end of the title's row. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Card({ title, aside, children }: Props) {
  return (
    <section className="card">
      <div className="heading">
        <h2>{title}</h2>
        {aside}
      </div>
      {children}
    </section>
  );
}
