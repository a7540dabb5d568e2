import { Fragment } from 'react';

import { LINE_COLOURS } from '../../../constants/plot';
import { labelError } from '../../../core/expression';
import { conversionOf } from '../../../core/expression/conversion';
import { idsUsedBy } from '../../../core/panel/ids';
import { LIMITS } from '../../../core/panel/limits';
import { linesOf, type PlotLine, withLines } from '../../../core/panel/plotLines';
import {
  ActionRow,
  ColourField,
  ExpressionField,
  ListenIdField,
  NumberField,
  RemoveButton,
  Section,
} from '../../form';
import type { ItemFormProps } from '../definition';

export const SAMPLE_READING = 253;

/** Bounds are in the device's units, which needs saying only if a readout converts them. */
export const boundsHint = (lines: PlotLine[], side: PlotLine['axis']) =>
  lines.some(
    ({ axis, labelExpr }) =>
      axis === side && !labelError(labelExpr) && conversionOf(labelExpr).computed,
  )
    ? 'As the device sends it'
    : undefined;

export function PlotForm({ props, panel }: ItemFormProps<'plot'>) {
  const { listenIds, lineColors } = props.value;
  const lines = linesOf(props.value);
  const hint = boundsHint(lines, 'left');
  const setLines = (next: PlotLine[]) => props.set(withLines(props.value, next));

  const addLine = () => {
    const usedIds = idsUsedBy(panel.items);
    let serial = 1;
    while (usedIds.has(`p${serial}`) || listenIds.includes(`p${serial}`)) serial += 1;
    const colour = LINE_COLOURS.find((each) => !lineColors.includes(each)) ?? LINE_COLOURS[0];
    setLines([...lines, { id: `p${serial}`, colour, name: '', labelExpr: '', axis: 'left' }]);
  };
  const removeLine = (line: number) => setLines(lines.filter((_, index) => index !== line));

  return (
    <>
      <Section icon="chart-line" title="Lines">
        {listenIds.map((_, line) => (
          <Fragment key={line}>
            <ListenIdField label={`Line ${line + 1} id`} field={props.at('listenIds').at(line)}>
              {listenIds.length > 1 && (
                <RemoveButton
                  icon="minus-circle-outline"
                  label={`Remove line ${line + 1}`}
                  onPress={() => removeLine(line)}
                />
              )}
            </ListenIdField>
            <ColourField
              label={`Line ${line + 1} colour`}
              field={props.at('lineColors').at(line)}
            />
          </Fragment>
        ))}
        {listenIds.length < LIMITS.plotLines && (
          <ActionRow icon="plus" label="Add line" onPress={addLine} />
        )}
      </Section>
      <Section icon="ruler" title="Axes">
        <NumberField label="Window" hint="2 to 120" unit="s" field={props.at('windowSec')} />
        <NumberField label="Y min" hint={hint} whenEmpty="Auto" field={props.at('yMin')} />
        <NumberField label="Y max" hint={hint} whenEmpty="Auto" field={props.at('yMax')} />
        <ExpressionField field={props.at('labelExpr')} sample={SAMPLE_READING} />
      </Section>
    </>
  );
}
