import { linesOf, type PlotLine, withLines } from '../../../core/panel/plotLines';
import {
  ChoiceField,
  ExpressionField,
  MoreOptions,
  NumberField,
  Section,
  TextField,
} from '../../form';
import type { ItemFormProps } from '../definition';
import { boundsHint, SAMPLE_READING } from './PlotForm';

const SIDES = [
  { value: 'left', label: 'Left', icon: 'format-horizontal-align-left' },
  { value: 'right', label: 'Right', icon: 'format-horizontal-align-right' },
] as const;

export function PlotMoreForm({ props }: ItemFormProps<'plot'>) {
  const { rightMin, rightMax, lineNames, otherLabelExprs } = props.value;
  const lines = linesOf(props.value);
  const hasRightAxis =
    lines.some(({ axis }) => axis === 'right') || rightMin !== null || rightMax !== null;
  const hint = boundsHint(lines, 'right');

  // The lists of names, readouts and axes may be shorter than the list of lines.
  const fieldOf = <Key extends keyof PlotLine>(index: number, key: Key, error?: string) => ({
    value: lines[index]![key],
    error,
    set: (value: PlotLine[Key]) => {
      const changed = lines.map((line, at) => (at === index ? { ...line, [key]: value } : line));
      props.set(withLines(props.value, changed));
    },
  });

  return (
    <MoreOptions inUse={hasRightAxis || [...lineNames, ...otherLabelExprs].some(Boolean)}>
      {lines.map(({ id }, index) => (
        <Section key={index} icon="chart-line-variant" title={`Line ${index + 1}: ${id}`}>
          <TextField
            label={`Line ${index + 1} name`}
            placeholder={id}
            field={fieldOf(index, 'name', props.at('lineNames').at(index).error)}
          />
          {index > 0 && (
            <ExpressionField
              label={`Line ${index + 1} readout`}
              field={fieldOf(index, 'labelExpr', props.at('otherLabelExprs').at(index - 1).error)}
              sample={SAMPLE_READING}
            />
          )}
          <ChoiceField
            label={`Line ${index + 1} axis`}
            options={SIDES}
            field={fieldOf(index, 'axis')}
          />
        </Section>
      ))}
      {hasRightAxis && (
        <Section icon="ruler" title="Right axis">
          <NumberField
            label="Right min"
            hint={hint}
            whenEmpty="Auto"
            field={props.at('rightMin')}
          />
          <NumberField
            label="Right max"
            hint={hint}
            whenEmpty="Auto"
            field={props.at('rightMax')}
          />
        </Section>
      )}
    </MoreOptions>
  );
}
