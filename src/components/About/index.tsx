import { StyleSheet, Text, View } from 'react-native';

import app from '../../../app.json';
import { colours } from '../../constants/colours';
import { space } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { Code } from '../common/Code';
import { Mark } from '../common/Mark';
import { FormScroll, Section } from '../form';
import { Row } from '../form/Row';

export function About() {
  return (
    <FormScroll>
      <View tabIndex={0} style={styles.identity}>
        <View style={styles.icon}>
          <Mark size={52} />
        </View>
        <Text style={typography.title}>{app.expo.name}</Text>
        <Text style={typography.hint}>Version {app.expo.version}</Text>
      </View>
      <Section icon="swap-vertical" title="Message format">
        <Row label="Controls send" hint="An id, a space and a number, on one line">
          <Code text="sp 128" />
        </Row>
        <Row label="Buttons send" hint="Their message, exactly as you typed it">
          <Code text="F" />
        </Row>
        <Row label="Your device reports" hint="An id, a space and a number, on one line">
          <Code text="t 23.5" />
        </Row>
        <Row
          label="Does your sketch use other messages?"
          hint="Give a control its own message format in the Editor. To read other lines, connect and tap Find readings."
        />
      </Section>
      <Section icon="shield-check-outline" title="Privacy and use">
        <Text style={styles.paragraph}>
          Tillerpad collects no data and shares none. It has no account and uses no network. Only a
          file that you export leaves the phone.
        </Text>
        <Text style={styles.paragraph}>It is meant for personal, non-commercial use.</Text>
      </Section>
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: space.lg },
  icon: {
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: 20,
    backgroundColor: colours.header,
  },
  paragraph: { ...typography.body, lineHeight: 22, paddingVertical: space.md },
});
