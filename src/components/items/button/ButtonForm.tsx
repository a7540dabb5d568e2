import {
  ChoiceField,
  ColourField,
  MoreOptions,
  NumberField,
  OptionSwitch,
  Section,
  SwitchField,
} from '../../form';
import type { ItemFormProps } from '../definition';
import { MessageField } from './MessageField';
import { MessageSuggestions } from './MessageSuggestions';

const MODES = [
  { value: 'hold', label: 'Hold' },
  { value: 'switch', label: 'Switch' },
  { value: 'stop', label: 'Stop' },
] as const;

const HINTS = {
  hold: {},
  switch: {
    press: 'Sent when a tap turns it on.',
    release: 'Sent when the next tap turns it off.',
  },
  stop: {
    press:
      'Stop lets go of every control, then sends this. It leaves switches and sliders that stay put ' +
      'alone. To stop one of those, add a line such as sp 0.',
  },
};

export function ButtonForm({ props }: ItemFormProps<'button'>) {
  const { mode, hex } = props.value;
  const hints: { press?: string; release?: string } = HINTS[mode];
  const press = props.at('pressMsg');
  const repeat = props.at('repeatMs');
  return (
    <>
      <Section icon="upload-outline" title="Messages">
        <ChoiceField label="Mode" options={MODES} field={props.at('mode')} />
        <MessageField
          label="Press message"
          hint={hints.press}
          field={press}
          footer={<MessageSuggestions field={press} stop={mode === 'stop'} hex={hex} />}
        />
        {mode !== 'stop' && (
          <MessageField
            label="Release message"
            hint={hints.release}
            field={props.at('releaseMsg')}
          />
        )}
        {mode === 'hold' && (
          <OptionSwitch
            label="Repeat while held"
            hint="Sends the press message again and again."
            field={repeat}
            whenOn={100}
          />
        )}
        {mode === 'hold' && repeat.value !== null && (
          <NumberField label="Repeat every" unit="ms" field={repeat} />
        )}
      </Section>
      <Section icon="palette-outline" title="Look">
        <ColourField label="Button colour" field={props.at('fillColor')} />
      </Section>
    </>
  );
}

export function ButtonMoreForm({ props }: ItemFormProps<'button'>) {
  return (
    <MoreOptions inUse={props.value.hex}>
      <Section icon="code-braces" title="For a sketch that you already have">
        <SwitchField
          label="Hex bytes"
          hint="The messages are bytes, such as F1 00, and go with no terminator."
          field={props.at('hex')}
        />
        {props.value.mode === 'switch' && (
          <SwitchField
            label="Follow the device"
            hint="Flips when the device prints one of its two messages."
            field={props.at('followDevice')}
          />
        )}
      </Section>
    </MoreOptions>
  );
}
