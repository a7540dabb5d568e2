import type { PropsOf } from './itemSchema';

type PlotProps = PropsOf<'plot'>;

export interface PlotLine {
  id: string;
  colour: string;
  /** The line is shown under its id while this is empty. */
  name: string;
  labelExpr: string;
  axis: PlotProps['lineAxes'][number];
}

/** A plot's lines. The file holds each of their settings in a list of its own. */
export const linesOf = (props: PlotProps): PlotLine[] =>
  props.listenIds.map((id, index) => ({
    id,
    colour: props.lineColors[index] ?? '',
    name: props.lineNames[index] ?? '',
    labelExpr: [props.labelExpr, ...props.otherLabelExprs][index] ?? '',
    axis: props.lineAxes[index] ?? 'left',
  }));

export const withLines = (props: PlotProps, lines: PlotLine[]): PlotProps => ({
  ...props,
  listenIds: lines.map(({ id }) => id),
  lineColors: lines.map(({ colour }) => colour),
  lineNames: lines.map(({ name }) => name),
  labelExpr: lines[0]?.labelExpr ?? '',
  otherLabelExprs: lines.slice(1).map(({ labelExpr }) => labelExpr),
  lineAxes: lines.map(({ axis }) => axis),
});

export const shownNameOf = ({ name, id }: PlotLine) => name.replace(/\s+/g, ' ').trim() || id;

export const boundsOf = (props: PlotProps, axis: PlotLine['axis']) =>
  axis === 'left'
    ? { min: props.yMin, max: props.yMax }
    : { min: props.rightMin, max: props.rightMax };
