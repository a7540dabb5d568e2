import { useSession } from '../../../context/SessionContext';
import { messageLinesFor, startLinesOf } from '../../../core/controls/messageText';
import type { Field } from '../../../hooks/useDraft';
import { type Suggestion, Suggestions } from '../../form';

const MAX_CHIPS = 8;

interface Props {
  field: Field<string>;
  stop: boolean;
  hex: boolean;
}

/** Offers a Stop button the lines that it lacks, and any other button the sliders' current values. */
export function MessageSuggestions({ field, stop, hex }: Props) {
  const { controls } = useSession();
  const present = field.value.split('\n').filter(Boolean);
  const lines = messageLinesFor(
    stop ? startLinesOf(controls.protocol) : controls.sliderLines(),
    hex,
  );
  const add = (line: string): Suggestion => ({
    text: line,
    label: `Add the line ${line}`,
    icon: 'plus',
    onPress: () => field.set([...present, line].join('\n')),
  });
  const fill: Suggestion = {
    text: 'Use the sliders’ current values',
    icon: 'tune-variant',
    onPress: () => field.set(lines.join('\n')),
  };
  if (lines.length === 0) return null;
  const missing = lines.filter((line) => !present.includes(line)).slice(0, MAX_CHIPS);
  return (
    <Suggestions
      label="Suggested lines"
      mono={stop}
      suggestions={stop ? missing.map(add) : [fill]}
    />
  );
}
