import { type LinkSettings, linkSettingsSchema } from '../../core/panel/schema';
import { useDraft } from '../../hooks/useDraft';
import type { OverlayProps } from '../../hooks/useOverlay';
import {
  ChoiceField,
  FormScroll,
  FormSheet,
  MoreOptions,
  NumberField,
  OptionSwitch,
  Section,
  SwitchField,
  TextField,
} from '../form';
import { PatternSettings } from './PatternSettings';

const BAUD_RATES = [9600, 19_200, 38_400, 57_600, 115_200];

const asOptions = <Value,>(values: Value[]) =>
  values.map((value) => ({ value, label: String(value) }));

interface Props extends OverlayProps {
  settings: LinkSettings;
  onSave: (settings: LinkSettings) => void;
}

export function SettingsSheet({ settings, onSave, ...overlay }: Props) {
  const draft = useDraft(linkSettingsSchema, linkSettingsSchema.parse(settings));
  const { root } = draft;
  const heartbeat = root.at('heartbeat');
  // An imported file may hold a rate between the usual ones.
  const baudRates = [...new Set([...BAUD_RATES, settings.baudRate])].sort((a, b) => a - b);
  return (
    <FormSheet
      {...overlay}
      title="Connection settings"
      draft={draft}
      onSave={() => onSave(draft.lastValid)}
    >
      <FormScroll>
        <Section icon="upload-outline" title="Messages">
          <ChoiceField
            label="Terminator"
            hint="Ends each message that is sent. Most sketches expect LF."
            options={asOptions(linkSettingsSchema.shape.terminator.options)}
            field={root.at('terminator')}
          />
          <SwitchField
            label="End button messages with the terminator"
            hint="Turn off for sketches that read one letter at a time."
            field={root.at('terminateButtons')}
          />
          <NumberField
            label="Send throttle"
            hint="The shortest time between one control’s values"
            unit="ms"
            field={root.at('throttleMs')}
          />
        </Section>
        <Section icon="bluetooth" title="Link">
          <ChoiceField
            label="Module speed"
            hint="The module’s baud rate, so that it is never sent more than it can pass on. This doesn’t change the module."
            options={asOptions(baudRates)}
            field={root.at('baudRate')}
          />
          <SwitchField
            label="Auto-reconnect"
            hint="Tries again after 2, 4 and 8 seconds when the link fails."
            field={root.at('autoReconnect')}
          />
        </Section>
        <Section icon="heart-pulse" title="Safety">
          <OptionSwitch
            label="Heartbeat"
            hint="A steady message, so that your sketch can stop the motors when it misses one."
            field={heartbeat}
            whenOn={{ message: 'hb', everyMs: 250, terminate: root.value.terminateButtons }}
          />
          {heartbeat.value && (
            <TextField label="Heartbeat message" field={heartbeat.at('message')} />
          )}
          {heartbeat.value && (
            <NumberField
              label="Send every"
              hint="100 to 5000"
              unit="ms"
              field={heartbeat.at('everyMs')}
            />
          )}
          {heartbeat.value && (
            <SwitchField
              label="End the heartbeat with the terminator"
              field={heartbeat.at('terminate')}
            />
          )}
        </Section>
        <MoreOptions inUse={settings.linePatterns.length > 0 || settings.lineEnd !== null}>
          <PatternSettings patterns={root.at('linePatterns')} lineEnd={root.at('lineEnd')} />
        </MoreOptions>
      </FormScroll>
    </FormSheet>
  );
}
