import { Fragment } from 'react';

import { colours } from '../../../constants/colours';
import { LINE_COLOURS } from '../../../constants/plot';
import { idsUsedBy } from '../../../core/panel/ids';
import { LIMITS } from '../../../core/panel/limits';
import { IconButton } from '../../common/IconButton';
import {
  ActionRow,
  ColourField,
  ExpressionField,
  NumberField,
  Section,
  TextField,
} from '../../form';
import type { ItemFormProps } from '../definition';

export const SAMPLE_READING = 253;

export function PlotForm({ props, panel }: ItemFormProps<'plot'>) {
  const { listenIds, lineColors } = props.value;

  const addLine = () => {
    const usedIds = idsUsedBy(panel.items);
    let serial = 1;
    while (usedIds.has(`p${serial}`) || listenIds.includes(`p${serial}`)) serial += 1;
    const unusedColours = LINE_COLOURS.filter((colour) => !lineColors.includes(colour));
    props.set({
      ...props.value,
      listenIds: [...listenIds, `p${serial}`],
      lineColors: [...lineColors, ...unusedColours.slice(0, 1)],
    });
  };

  const removeLine = (line: number) => {
    const others = (list: string[]) => list.filter((_, index) => index !== line);
    props.set({ ...props.value, listenIds: others(listenIds), lineColors: others(lineColors) });
  };

  return (
    <>
      <Section icon="chart-line" title="Lines">
        {listenIds.map((_, line) => (
          <Fragment key={line}>
            <TextField label={`Line ${line + 1} id`} field={props.at('listenIds').at(line)}>
              {listenIds.length > 1 && (
                <IconButton
                  icon="minus-circle-outline"
                  label={`Remove line ${line + 1}`}
                  color={colours.danger}
                  onPress={() => removeLine(line)}
                />
              )}
            </TextField>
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
        <NumberField label="Y min" whenEmpty="Auto" field={props.at('yMin')} />
        <NumberField label="Y max" whenEmpty="Auto" field={props.at('yMax')} />
        <ExpressionField field={props.at('labelExpr')} sample={SAMPLE_READING} />
      </Section>
    </>
  );
}
