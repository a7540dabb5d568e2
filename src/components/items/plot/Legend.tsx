import { Fragment, memo, use, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CanvasScaleContext } from '../../../context/CanvasScaleContext';
import type { Observable } from '../../../core/Observable';
import { fitLegend, type LegendCell, splitCell } from '../../../core/plot/legendLayout';
import { type PlotModel, toggleName } from '../../../core/plot/model';
import type { Readout } from '../../../core/plot/readouts';
import { useObservable } from '../../../hooks/useObservable';
import { Box } from '../parts/Box';
import { ItemText } from '../parts/ItemText';
import { CardTap } from './CardTap';
import { Swatch, useInk } from './Swatch';

const Name = memo(ItemText);

interface EntryProps {
  cell: LegendCell;
  size: number;
  name: string;
  value: string;
  colour: string;
  dimmed: boolean;
}

const EntryText = memo(function EntryText({ cell, size, name, value, colour, dimmed }: EntryProps) {
  const rects = useMemo(() => splitCell(cell, name, size), [cell, name, size]);
  const ink = useInk(colour);
  return (
    <>
      <Name rect={rects.name} size={size} align="left" text={name} dimmed />
      {value !== '' && (
        <ItemText
          rect={rects.value}
          size={size}
          align="left"
          text={value}
          color={ink}
          dimmed={dimmed}
        />
      )}
    </>
  );
});

interface Props {
  model: PlotModel;
  cells: LegendCell[];
  readouts: Observable<Readout[]>;
  onToggle: ((id: string) => void) | null;
}

function LegendText({ model: { lines }, cells, readouts }: Props) {
  const latest = useObservable(readouts);
  const { size, wording, names } = fitLegend(
    lines.map(({ name }) => name),
    latest,
    cells[0]!.text.w,
  );
  return latest.map((readout, index) => (
    <EntryText
      key={index}
      cell={cells[index]!}
      size={size}
      name={names[index]!}
      // The heading already shows the value of a single line.
      value={wording && lines.length > 1 ? readout[wording].text : ''}
      colour={lines[index]!.colour}
      dimmed={readout.stale || readout.value === null || lines[index]!.hidden}
    />
  ));
}

/** Each line's swatch, name and latest value. A tap hides or shows the line. */
export function Legend(props: Props) {
  const { model, cells, onToggle } = props;
  const scale = use(CanvasScaleContext);
  if (cells.length === 0) return null;
  return (
    <>
      <LegendText {...props} />
      {model.lines.map((line, index) => {
        const { swatch, target } = cells[index]!;
        return (
          <Fragment key={index}>
            <Box rect={swatch} style={styles.swatch}>
              <Swatch line={line} size={swatch.w * scale} pointed={model.twoSided} />
            </Box>
            <CardTap
              rect={target}
              label={toggleName(line)}
              onPress={onToggle && (() => onToggle(line.id))}
            />
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ swatch: { justifyContent: 'center' } });
