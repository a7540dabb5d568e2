import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';

import { colours, logColours } from '../../constants/colours';
import { space, TOUCH_TARGET } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { useSession } from '../../context/SessionContext';
import { LIMITS } from '../../core/panel/limits';
import { useConnected } from '../../hooks/useConnection';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface RecentProps {
  commands: string[];
  wide: boolean;
  onPick: (text: string) => void;
}

function RecentCommands({ commands, wide, onPick }: RecentProps) {
  if (commands.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={wide && styles.recentBeside}
      contentContainerStyle={styles.recent}
    >
      {commands.map((command) => (
        <Pressable
          key={command}
          role="button"
          aria-label={`Type ${command} again`}
          onPress={() => onPick(command)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <Text numberOfLines={1} style={styles.command}>
            {command}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

interface Props {
  /** Recent commands go beside the field, because a landscape keyboard leaves room for one row. */
  wide: boolean;
  onSent: () => void;
}

/** Sends a typed line. A recent command only fills the field, so that a stray tap sends nothing. */
export function SendField({ wide, onSent }: Props) {
  const session = useSession();
  const connected = useConnected();
  const [text, setText] = useState('');
  const tooLong = text.length > LIMITS.messageLength;
  const ready = connected && text !== '' && !tooLong;

  const send = () => {
    if (!ready || !session.controls.sendText(text)) return;
    session.traffic.recordTyped(text, performance.now());
    setText('');
    onSent();
  };

  return (
    <View style={styles.bar}>
      {tooLong && (
        <Text role="alert" style={styles.error}>
          A command can have at most {LIMITS.messageLength} characters.
        </Text>
      )}
      <View style={wide && styles.oneRow}>
        <RecentCommands commands={session.traffic.recentCommands} wide={wide} onPick={setText} />
        <View style={[styles.field, wide && styles.fieldBeside]}>
          <Icon name="chevron-right" color={logColours.sent} />
          <TextInput
            aria-label="Command"
            placeholder={connected ? 'Type a command' : 'Connect to send'}
            placeholderTextColor={logColours.time}
            cursorColor={logColours.sent}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            disableFullscreenUI
            enterKeyHint="send"
            blurOnSubmit={false}
            value={text}
            onChangeText={setText}
            onSubmitEditing={send}
            style={styles.input}
          />
          <IconButton
            icon="send"
            label="Send"
            color={logColours.sent}
            disabled={!ready}
            onPress={send}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colours.pressed },
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  recentBeside: { flexGrow: 0, maxWidth: '40%' },
  fieldBeside: { flex: 1 },
  recent: { gap: 6, paddingHorizontal: space.md },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  command: {
    ...typography.mono,
    minWidth: TOUCH_TARGET,
    maxWidth: 180,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: 16,
    overflow: 'hidden',
    fontSize: 14,
    textAlign: 'center',
    color: logColours.received,
    backgroundColor: colours.pressed,
  },
  error: {
    ...typography.hint,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    color: logColours.remark,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    paddingLeft: space.sm,
  },
  input: {
    ...typography.mono,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: 16,
    color: logColours.received,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
