import { use, useMemo } from 'react';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import { compileLabel } from '../../../core/expression';
import type { ItemOf } from '../../../core/panel/itemSchema';
import { layOutCard } from '../../../core/plot/cardLayout';
import type { Subject } from '../../../core/plot/subject';
import { wholeWindow } from '../../../core/plot/timeView';
import { useLatest } from '../../../hooks/plot/useLatest';
import { ItemCard } from '../parts/ItemCard';
import { ItemText } from '../parts/ItemText';
import { CardButton } from './CardButton';
import { CardTap } from './CardTap';
import { Chart } from './Chart';
import { LegendEntry } from './LegendEntry';
import { PausedTag } from './PausedTag';
import { Readout } from './Readout';

interface Props {
  item: ItemOf<'plot'>;
  subject: Subject;
  offline: boolean;
  /** Without them, nothing on the card takes a touch. */
  actions: { togglePause: () => void; toggleLine: (id: string) => void; expand: () => void } | null;
}

export function PlotCard({ item, subject, offline, actions }: Props) {
  const { labelExpr, windowSec } = item.props;
  const { lines, live } = subject;
  const scale = use(CanvasScaleContext);
  const layout = useMemo(() => layOutCard(item), [item]);
  const label = useMemo(() => compileLabel(labelExpr), [labelExpr]);
  const view = useMemo(() => wholeWindow(windowSec), [windowSec]);
  const numbers = { latest: useLatest(subject), offline };
  const { chart, buttons } = layout;
  const paused = actions !== null && !live;
  const expand = { label: 'Full screen', onPress: actions && actions.expand };
  return (
    <ItemCard>
      <ItemText {...layout.label} align="left" text={item.label} color={item.labelColor} />
      <Readout {...layout.readout} {...numbers} line={lines[0]!} label={label} />
      <Chart
        subject={subject}
        view={view}
        x={chart.x * scale}
        y={chart.y * scale}
        w={chart.w * scale}
        h={chart.h * scale}
        scale={scale}
        labelled={layout.labelled}
        timed={layout.timed}
      />
      {paused && <PausedTag chart={chart} />}
      {buttons.pause && (
        <CardButton
          rect={buttons.pause}
          icon={paused ? 'play' : 'pause'}
          label={paused ? 'Resume' : 'Pause'}
          marked={paused}
          onPress={actions && actions.togglePause}
        />
      )}
      {buttons.expand ? (
        <CardButton {...expand} rect={buttons.expand} icon="arrow-expand" />
      ) : (
        <CardTap {...expand} rect={{ x: 0, y: 0, w: item.w, h: item.h }} />
      )}
      {layout.legend.map((cell, index) => (
        <LegendEntry
          {...numbers}
          key={index}
          cell={cell}
          line={lines[index]!}
          onPress={actions && (() => actions.toggleLine(lines[index]!.id))}
        />
      ))}
    </ItemCard>
  );
}
